/** Colors that only the map uses. Pin images contain them, so both themes share them. */
export const mapColors = {
  pinOutline: '#FFFFFF',
  pinShadow: 'rgba(16, 23, 26, 0.35)',
  stalePosition: '#8A9094',
  clusterDots: '#8A9094',
  gridLine: 'rgba(128, 138, 142, 0.24)',
} as const;
