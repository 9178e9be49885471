import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../components/PillButton';
import { Sheet } from '../../components/Sheet';
import { useIsConnected } from '../../contexts/ApiContext';
import { canMovePlace } from '../../domain/groupChoice';
import { getDraftDetails, hasUnsavedChanges, type PlaceDraft } from '../../domain/placeDraft';
import type { PlaceStatus } from '../../domain/placeStatus';
import { usePlaceIndex } from '../../hooks/usePlaceIndex';
import { usePlaceStatus } from '../../hooks/useRankedPlaces';
import { useViewer } from '../../hooks/useViewer';
import type { RootScreenProps } from '../../navigation/routes';
import { spacing } from '../../styles/tokens';
import { AddressField } from './AddressField';
import { AlreadySavedNotice } from './AlreadySavedNotice';
import { getNameHint } from './getNameHint';
import { GroupField } from './GroupField';
import { SaveButton } from './SaveButton';
import { NameField, NoteField } from './TextFields';
import { useDraftPin } from './useDraftPin';
import { usePlaceForm } from './usePlaceForm';

interface PlaceFormProps {
  initialDraft: PlaceDraft;
  /** Without it, the form adds a place. */
  edited?: PlaceStatus;
  createdGroupId: string | undefined;
}

export function PlaceForm({ initialDraft, edited, createdGroupId }: PlaceFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<RootScreenProps<'PlaceForm'>['navigation']>();
  const viewer = useViewer();
  const isConnected = useIsConnected();
  const { form, draft, lookup, groupChoices } = usePlaceForm(initialDraft, edited);
  const { pinY, hasSpaceBelowPin, setSheetHeight } = useDraftPin(draft, edited?.place);

  const details = getDraftDetails(draft, lookup.listing);
  const placeIndex = usePlaceIndex(!edited);
  const savedMatch = usePlaceStatus(placeIndex.findMatch({ ...draft, ...details })?.id ?? null);

  function adjustPin(): void {
    const pinAdjustment = { placeId: edited?.place.id, draft };

    navigation.popTo('Tabs', { screen: 'Map', params: { pinAdjustment }, merge: true });
  }

  function openPlaceSheet({ place }: PlaceStatus): void {
    navigation.replace('PlaceSheet', { placeId: place.id });
  }

  const adjustPinButton = (
    <PillButton
      label={t('placeForm.adjustPin')}
      icon="move"
      isFloating={hasSpaceBelowPin}
      onPress={adjustPin}
    />
  );

  return (
    <Sheet
      title={t(edited ? 'placeForm.editTitle' : 'placeForm.addTitle')}
      subtitle={edited ? null : t(`placeForm.nameHints.${getNameHint(draft, lookup, isConnected)}`)}
      hasUnsavedChanges={hasUnsavedChanges(draft, edited?.place)}
      overlay={
        hasSpaceBelowPin && <View style={[styles.belowPin, { top: pinY }]}>{adjustPinButton}</View>
      }
      onHeightChange={setSheetHeight}
      onClose={edited ? () => openPlaceSheet(edited) : undefined}
    >
      {savedMatch && (
        <AlreadySavedNotice
          status={savedMatch}
          hasTypedNote={draft.note !== ''}
          onOpen={() => openPlaceSheet(savedMatch)}
        />
      )}
      <NameField form={form} isLookingUp={lookup.isPending} />
      <GroupField
        control={form.control}
        groups={groupChoices}
        createdGroupId={createdGroupId}
        isLocked={edited !== undefined && !canMovePlace(viewer, edited)}
      />
      <AddressField form={form} lookup={lookup}>
        {!hasSpaceBelowPin && adjustPinButton}
      </AddressField>
      <NoteField form={form} />
      <SaveButton
        label={t(savedMatch ? 'placeForm.alreadySaved.saveAnyway' : 'common.save')}
        form={form}
        details={details}
        editedPlace={edited?.place}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  belowPin: { position: 'absolute', alignSelf: 'center', marginTop: spacing.xl },
});
