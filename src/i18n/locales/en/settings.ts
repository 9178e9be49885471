export const settings = {
  title: 'Settings',
  mapAndLists: 'Map and lists',
  groups: 'Groups',
  locateOnOpen: 'Go to my location when the app opens',
  unit: 'Distance unit',
  units: { km: 'km', mi: 'mi' },
  radius: 'Nearby radius',
  radiusMessage: 'How far from you “Nearby and due” looks.',
  yourData: 'Your data',
  importExport: 'Import and export',
  privacy: 'Privacy',
  version: 'Verdue {{version}}',
} as const;
