export const lists = {
  title: 'Lists',
  whereNext: 'Where to go next',
  nearby: 'Nearby and due',
  search: 'Search your places',
  searchPlaceholder: 'Names and notes',
  closeSearch: 'Close search',
  sectionLabel: '{{title}}, {{places}}',
  showMore: 'Show {{count, number}} more',
  staleDistances: 'Old distances · refresh location',
  topPick: {
    first: 'Top pick today',
    other: 'Pick {{position, number}} of {{count, number}}',
    another: 'Another',
    directions: 'Directions to {{name}}',
  },
  nothingDue: {
    overline: 'All caught up',
    title: 'Nothing is due',
    next: 'Next up: {{name}}',
  },
  empty: {
    title: 'Add your first place from the map',
    message: 'Places you have never tried come first, then the most overdue.',
    action: 'Open the map',
  },
  noMatch: {
    title: 'No places match',
    message: 'Try another word or group, or see all your places again.',
    action: 'Clear filters',
  },
} as const;
