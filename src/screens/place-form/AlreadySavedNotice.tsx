import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Banner } from '../../components/Banner';
import { DiscardDialog } from '../../components/DiscardDialog';
import type { PlaceStatus } from '../../domain/placeStatus';

interface AlreadySavedNoticeProps {
  status: PlaceStatus;
  /** Opening the saved place then asks first, since it closes the form. */
  hasTypedNote: boolean;
  onOpen: () => void;
}

export function AlreadySavedNotice({
  status: { place, group },
  hasTypedNote,
  onOpen,
}: AlreadySavedNoticeProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation(): void {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  return (
    <>
      <Banner
        tone="tonal"
        icon="bookmark"
        isAnnounced
        title={t('placeForm.alreadySaved.title')}
        message={t('placeForm.alreadySaved.message', { name: place.name, group: group.name })}
        action={{
          label: t('placeForm.alreadySaved.open'),
          onPress: hasTypedNote ? requestConfirmation : onOpen,
        }}
      />
      {isConfirming && (
        <DiscardDialog onConfirm={onOpen} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}
