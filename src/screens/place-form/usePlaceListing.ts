import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { lookUpPlace } from '../../api/generated';
import { toPlaceListing } from '../../api/toPlaceListing';
import { useApiClient, useIsConnected } from '../../contexts/ApiContext';
import { useToast } from '../../contexts/ToastContext';
import { getOriginListing, type PlaceDraft, type PlaceListing } from '../../domain/placeDraft';

export interface ListingLookup {
  /** Null until the lookup succeeds. */
  listing: PlaceListing | null;
  isPending: boolean;
}

/** Returns what is known about the draft's position. It asks the server only if nothing is. */
export function usePlaceListing(draft: PlaceDraft): ListingLookup {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const client = useApiClient();
  const isConnected = useIsConnected();
  const originListing = getOriginListing(draft);
  const position = { lat: draft.lat, lng: draft.lng };

  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['placeListing', position],
    queryFn: async ({ signal }) => {
      const response = await lookUpPlace({ client, signal, query: position });

      return toPlaceListing(response.data);
    },
    enabled: originListing === null,
    staleTime: Infinity,
  });

  useEffect(() => {
    if (isError) {
      showToast({ message: t('placeForm.lookupFailed') });
    }
  }, [isError, showToast, t]);

  const retryFailedLookup = useEffectEvent(() => {
    if (isError) {
      void refetch();
    }
  });

  useEffect(() => {
    if (isConnected) {
      retryFailedLookup();
    }
  }, [isConnected]);

  return { listing: originListing ?? data ?? null, isPending: isFetching };
}
