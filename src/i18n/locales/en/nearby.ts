export const nearby = {
  locate: 'Use my location',
  openSettings: 'Open settings',
  locating: 'Finding you…',
  prompts: {
    idle: {
      title: 'What is due around you?',
      message:
        'Tap the location button to see the closest places first. Verdue never tracks you in the background.',
    },
    denied: {
      title: 'Location is off for Verdue',
      message: 'Allow it in settings to see distances. Everything else works without it.',
    },
    servicesOff: {
      title: 'Location services are off',
      message: 'Turn them on in your phone’s settings. Everything else works without them.',
    },
    failed: {
      title: 'Your phone could not find you',
      message: 'Move near a window or go outdoors, then try again.',
    },
  },
  summary_one: '{{count, number}} place within {{radius}}',
  summary_other: '{{count, number}} places within {{radius}}',
  locatedMinutesAgo_zero: 'located just now',
  locatedMinutesAgo_one: 'located {{count}} min ago',
  locatedMinutesAgo_other: 'located {{count}} min ago',
  locatedHoursAgo: 'located {{count}} h ago',
  refresh: 'Refresh',
  approximate: {
    title: 'Your location is approximate',
    message: 'Allow precise location for exact distances.',
  },
  outOfRange: {
    title: 'Nothing due within {{radius}}',
    message: 'The closest due place is {{name}}, {{distance}} away.',
    action: 'Look within {{radius}}',
  },
  allClosed: {
    title: 'Nothing due is open right now',
    message_one: 'The one due place within {{radius}} is closed.',
    message_other: 'The {{count, number}} due places within {{radius}} are closed.',
    action: 'Show closed places',
  },
  nothingDue: {
    title: 'Nothing is due',
    message: 'You have been everywhere lately. Places come back here as they turn green.',
  },
} as const;
