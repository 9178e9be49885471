export const plan = {
  title: 'Plan',
  name: 'Verdue Monthly',
  tagline: 'Keep your places safe, and go out together.',
  stores: { apple: 'the App Store', google: 'Google Play' },
  status: {
    none: 'Not subscribed',
    checking: 'Checking…',
    active: 'Active',
    canceled: 'Canceled',
    pastDue: 'Payment due',
    ended: 'Ended',
    onHold: 'On hold',
    unconfirmed: 'Not confirmed',
  },
  summary: {
    none: 'Backup, sync and shared groups',
    checking: 'Checking your plan…',
    active: 'Renews on {{date}}',
    canceled: 'Ends on {{date}}',
    pastDue: 'Fix your payment by {{date}}',
    ended: 'Ended on {{date}}',
    onHold: 'On hold since {{date}}',
    unconfirmed: 'Was due to renew on {{date}}',
  },
  benefits: {
    backup: { title: 'Backup', message: 'Get everything back on a new phone' },
    sync: { title: 'Sync', message: 'The same map on all your devices' },
    sharing: {
      title: 'Shared groups',
      message: 'See each other’s visits. Everyone in the group needs the plan.',
    },
  },
  freeNote: 'The map, lists and unlimited places are free, with no account and no ads.',
  signIn: 'Sign in to subscribe. The map, lists and unlimited places stay free, with no ads.',
  signInToUse: 'Sign in to use your plan.',
  subscribe: 'Subscribe · {{price}} a month',
  loadingPrice: 'Getting the price',
  purchasing: 'Waiting for the store',
  price: '{{price}} a month',
  restore: 'Restore purchase',
  manage: 'Manage in {{store}}',
  renewalNote: 'Renews monthly until you cancel in {{store}}.',
  canceledNote: 'It will not renew. Turn it back on in {{store}}.',
  privacy: 'Privacy',
  done: { purchase: 'Your plan is active', restore: 'Purchase restored' },
  notices: {
    pending: {
      title: 'Your purchase is pending',
      message:
        'The store is waiting for an approval or a payment. Your plan starts by itself after that.',
    },
    unverified: {
      title: 'Your purchase is not confirmed yet',
      message: 'Verdue checks it again when you next open the app. You will not be charged twice.',
    },
    nothingToRestore: {
      title: 'No purchase to restore',
      message: 'Check that this phone uses the store account that you subscribed with.',
    },
    otherAccount: {
      title: 'That purchase belongs to another account',
      message: 'Sign out, then sign in with the account that you subscribed with.',
    },
    refused: {
      title: 'The store did not confirm that purchase',
      message: 'If you were charged, try Restore purchase in a few minutes.',
    },
    failed: {
      title: 'The purchase did not go through',
      message: 'Check your payment method in the store and try again.',
    },
    restoreFailed: {
      title: 'Your purchase could not be restored',
      message: 'Check your connection and try again.',
    },
    offline: {
      title: 'Verdue cannot be reached',
      message: 'You were not charged. Check your connection and try again.',
    },
    storeUnavailable: {
      title: 'The store is not available',
      message: 'Check your connection, and that you are signed in to {{store}}.',
    },
    unconfirmed: {
      title: 'Your renewal is not confirmed yet',
      message: 'Check your connection. Sync resumes as soon as Verdue can confirm it.',
    },
    ended: {
      title: 'Sync is paused',
      message: 'Shared groups are read-only until you renew. Your own places still work.',
    },
    paymentFailed: {
      title: 'Your last payment failed',
      message: 'Update your payment method in {{store}} to keep syncing.',
    },
  },
  lapsed: {
    ended: { title: 'Your plan has ended', action: 'Renew' },
    onHold: { title: 'Your plan is on hold', action: 'Fix' },
    unconfirmed: { title: 'Renewal not confirmed', action: 'Details' },
    message: 'Sync is paused and shared groups are read-only. Your own places still work.',
    shortMessage: 'Sync is paused.',
    dismiss: 'Hide the plan notice',
  },
  terms: {
    title: 'Terms',
    free: {
      title: 'What is free',
      message:
        'The map, lists, visits, groups, import and export are free, with no limit on places and no account.',
    },
    payment: {
      title: 'The monthly plan',
      message:
        'Verdue Monthly adds backup, sync and shared groups. You pay through {{store}} at the price shown before you confirm. The plan renews every month until you cancel.',
    },
    cancellation: {
      title: 'Canceling and refunds',
      message:
        'Cancel in {{store}} at least 24 hours before the renewal date. You keep the plan until the paid month ends. Deleting the app or your account does not cancel it. The store handles refunds.',
    },
    lapse: {
      title: 'When the plan ends',
      message:
        'Everything on your phone stays. Sync stops and shared groups become read-only. Your backup is kept until you delete your account.',
    },
    content: {
      title: 'Your places are yours',
      message:
        'Verdue stores them only to provide the plan. Members of a group you share see its places, notes and visits, so add only what you are allowed to share.',
    },
    accuracy: {
      title: 'Place details',
      message:
        'Names, addresses and opening hours come from OpenStreetMap and can be wrong or out of date.',
    },
  },
} as const;
