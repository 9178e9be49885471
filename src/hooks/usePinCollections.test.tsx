import { renderHook } from '@testing-library/react-native';

import { buildPlaceStatus } from '../../test/support/builders';
import { usePinCollections } from './usePinCollections';

it('builds the pins of changed places in a second render', () => {
  const featureCounts: number[] = [];
  const { rerender } = renderHook(
    (places) => {
      const { placeCollection } = usePinCollections({ places, searchMarkers: [] });
      featureCounts.push(placeCollection.features.length);
    },
    { initialProps: [] },
  );

  rerender([buildPlaceStatus()]);

  expect(featureCounts).toEqual([0, 0, 1]);
});
