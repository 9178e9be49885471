import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { getDefaultGroupId, getGroupChoices } from '../../domain/groupChoice';
import { placeInputSchema } from '../../domain/inputs';
import type { PlaceDraft } from '../../domain/placeDraft';
import type { PlaceStatus } from '../../domain/placeStatus';
import type { Group } from '../../domain/records';
import { useGroups } from '../../hooks/useGroups';
import { useRankedPlaces } from '../../hooks/useRankedPlaces';
import { useViewer } from '../../hooks/useViewer';
import { usePlaceListing, type ListingLookup } from './usePlaceListing';

const formSchema = placeInputSchema
  .pick({ name: true, groupId: true, note: true, lat: true, lng: true })
  .extend({ isNameTyped: z.boolean() });

export type PlaceFormValues = z.infer<typeof formSchema>;

interface PlaceForm {
  form: UseFormReturn<PlaceFormValues>;
  /** The current values, valid or not. */
  draft: PlaceDraft;
  lookup: ListingLookup;
  groupChoices: Group[];
}

export function usePlaceForm(initialDraft: PlaceDraft, edited: PlaceStatus | undefined): PlaceForm {
  const { origin, ...initialValues } = initialDraft;
  const viewer = useViewer();
  const rankedPlaces = useRankedPlaces();
  const groupChoices = getGroupChoices(useGroups(), viewer, edited);

  const [initialGroupId] = useState(
    () =>
      groupChoices.find(({ id }) => id === initialDraft.groupId)?.id ??
      getDefaultGroupId(
        groupChoices,
        rankedPlaces.map(({ place }) => place),
        viewer,
      ),
  );

  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { ...initialValues, groupId: initialGroupId ?? '' },
  });
  const [name, groupId, note, lat, lng, isNameTyped] = useWatch({
    control: form.control,
    name: ['name', 'groupId', 'note', 'lat', 'lng', 'isNameTyped'],
  });
  const draft = { name, groupId, note: note ?? '', lat, lng, isNameTyped, origin };
  const lookup = usePlaceListing(draft);

  const suggestName = useEffectEvent((suggestedName: string) => {
    const isNameFromSearch = form.getValues('name') === origin?.name;

    if (!form.getValues('isNameTyped') && !isNameFromSearch) {
      form.setValue('name', suggestedName, { shouldValidate: suggestedName !== '' });
    }
  });

  const listedName = lookup.listing?.name ?? '';
  useEffect(() => suggestName(listedName), [listedName]);

  return { form, draft, lookup, groupChoices };
}
