import type { ReactNode } from 'react';

import { createEditDraft } from '../../domain/placeDraft';
import { useRoutePlace } from '../../hooks/useRoutePlace';
import type { PlaceFormParams } from '../../navigation/mapRoutes';
import type { RootScreenProps } from '../../navigation/routes';
import { PlaceForm } from './PlaceForm';

function EditPlaceForm({
  placeId,
  draft,
  createdGroupId,
}: PlaceFormParams & { placeId: string }): ReactNode {
  const edited = useRoutePlace(placeId);

  return (
    edited && (
      <PlaceForm
        initialDraft={draft ?? createEditDraft(edited.place)}
        edited={edited}
        createdGroupId={createdGroupId}
      />
    )
  );
}

export function PlaceFormScreen({ route }: RootScreenProps<'PlaceForm'>): ReactNode {
  const { placeId, draft, createdGroupId } = route.params;

  if (placeId) {
    return <EditPlaceForm {...route.params} placeId={placeId} />;
  }

  if (!draft) {
    throw new TypeError('The PlaceForm route requires placeId or draft, but received neither');
  }

  return <PlaceForm initialDraft={draft} createdGroupId={createdGroupId} />;
}
