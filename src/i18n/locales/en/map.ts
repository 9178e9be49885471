export const map = {
  search: 'Search this area',
  locate: 'Go to my location',
  addPlace: 'Add a place',
  unavailable: 'Map unavailable',
  open: 'Open',
  openPlace: 'Open place',
  goNext: 'Go next',
  nothingDue: 'Nothing due · next up',
  legend: {
    label: 'Pins run from red on the day of a visit to green when due',
    start: '0 days',
    end: 'Due',
    never: 'Never',
    neverFilter: 'Never visited only',
  },
  firstRun: {
    title: 'Add your first place',
    message:
      'Tap the map where you like to go. A pin turns red when you visit, and grows back to green.',
    find: 'Find places',
    import: 'Import a list',
  },
  emptyFilter: {
    groupTitle: 'No places in this group',
    groupMessage: 'Tap the map to add one.',
    neverTitle: 'You have tried them all',
    neverMessage: 'Search for somewhere new.',
    clear: 'Show all',
  },
  adjustPin: {
    title: 'Adjust pin',
    message: 'Move the map until the pin is on the spot.',
    confirm: 'Set position',
  },
  chooser: {
    title_one: '{{count, number}} place here',
    title_other: '{{count, number}} places here',
    showMore: 'Show more',
  },
} as const;
