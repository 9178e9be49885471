import type { PropsWithChildren, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { PillButton } from '../../components/PillButton';
import { Text } from '../../components/Text';
import { useToast } from '../../contexts/ToastContext';
import type { LocationFix } from '../../domain/locationFix';
import { useLocateUser } from '../../hooks/useLocateUser';
import { spacing } from '../../styles/tokens';
import type { PlaceFormValues } from './usePlaceForm';
import type { ListingLookup } from './usePlaceListing';

interface AddressFieldProps extends PropsWithChildren {
  form: UseFormReturn<PlaceFormValues>;
  lookup: ListingLookup;
}

/** The read-only address, and the buttons that change the position. Children are further buttons. */
export function AddressField({ form, lookup, children }: AddressFieldProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { isLocating, locateUser } = useLocateUser(movePinToFix);
  const address = lookup.listing?.address;

  function movePinToFix(fix: LocationFix): void {
    form.setValue('lat', fix.lat);
    form.setValue('lng', fix.lng);

    if (fix.isApproximate) {
      showToast({ message: t('placeForm.approximatePosition') });
    }
  }

  return (
    <View style={styles.wrappingRow}>
      <View style={styles.address}>
        <IconTile icon="location-outline" />
        <View accessible style={styles.texts}>
          <Text variant="secondary" color="textMuted">
            {t('placeForm.address')}
          </Text>
          <Text color={address ? 'text' : 'textMuted'} numberOfLines={2}>
            {address ?? t(lookup.isPending ? 'placeForm.addressPending' : 'placeForm.noAddress')}
          </Text>
        </View>
      </View>
      <View style={styles.wrappingRow}>
        <PillButton
          label={t('placeForm.useMyLocation')}
          icon="navigate-outline"
          isLoading={isLocating}
          onPress={locateUser}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    maxWidth: '100%',
  },
  address: {
    flexGrow: 1,
    flexBasis: 170,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});
