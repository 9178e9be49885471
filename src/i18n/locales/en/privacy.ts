export const privacy = {
  title: 'Privacy',
  headline: 'Your places are yours',
  summary:
    'Places, notes and visits are stored on this phone. They reach Verdue’s server only with the monthly plan.',
  promises: {
    noAds: 'No ads, and no data given to anyone for advertising',
    noTracking: 'Location is read only when you ask, never in the background',
    noAccount: 'No account needed, except for the monthly plan',
  },
  sections: {
    everyone: 'What leaves this phone',
    plan: 'Only with the monthly plan',
  },
  topics: {
    map: {
      title: 'The map',
      recipient: 'To Mapbox, when the map loads or moves',
      detail:
        'The area on screen. To count users, Mapbox also gets an ID, your phone’s model and system version, and whether you allow location. Your pins are drawn on the phone, and Mapbox telemetry is off.',
    },
    lookup: {
      title: 'Names and addresses',
      recipient: 'To Verdue, when you drop or move a pin',
      detail:
        'The pin’s coordinates, which are your own if you tapped “Use my location”. They are not saved.',
    },
    search: {
      title: 'Search',
      recipient: 'To Verdue, when you search the map',
      detail:
        'Your words or category, and the area on screen. They are not saved. Searching your own lists sends nothing.',
    },
    directions: {
      title: 'Directions',
      recipient: 'To your maps app, when you tap Directions',
      detail: 'The position and name of that one place.',
    },
    export: {
      title: 'Export',
      recipient: 'To the app you pick, when you export',
      detail: 'A file of your places, notes and visits. Imported files are read on the phone.',
    },
    phoneBackup: {
      title: 'Your phone’s backup',
      recipient: 'To Apple or Google, if that backup is on',
      detail: 'It can include Verdue’s records, as it does for other apps.',
    },
    signIn: {
      title: 'Signing in',
      recipient: 'To Apple or Google, then to Verdue',
      detail:
        'Proof of who you are, which can include your name and email. The server keeps neither. It keeps an account ID and, with Apple, a key that ends the sign-in when you delete your account.',
    },
    payment: {
      title: 'Paying',
      recipient: 'To the App Store or Google Play',
      detail:
        'The store takes the payment. Verdue gets a receipt to check your plan, and never sees your card.',
    },
    sync: {
      title: 'Backup and sync',
      recipient: 'To Verdue, while you are signed in',
      detail:
        'Your groups, places, notes and visits, without end-to-end encryption. They stay on the server until you delete your account, under Account.',
    },
    sharing: {
      title: 'Shared groups',
      recipient: 'To the members, once they accept',
      detail:
        'That group’s places, notes and visits, with the user code of whoever added them. Places you add to someone else’s group stay in it when you leave. An invitation shows only the group’s name and your code. No link opens a group.',
    },
  },
} as const;
