export const sync = {
  syncNow: 'Sync now',
  copySuffix: ' (copy)',
  pending_one: '{{count, number}} change waiting',
  pending_other: '{{count, number}} changes waiting',
  titles: {
    choiceWaiting: 'Backup has not started',
    off: 'Backup is off',
    paused: 'Sync is paused',
    offline: 'You’re offline',
    syncing: 'Syncing…',
    failed: 'Sync is delayed',
    idle: 'Up to date',
  },
  details: {
    choiceWaiting: 'It starts once you choose above',
    off: 'It comes with the monthly plan',
    offline: 'Syncs when you’re back online',
    failed: 'Could not sync',
    upload: 'Backed up {{recordCount, number}} of {{totalCount, number}}',
    download: 'Received {{recordCount, number}} items',
  },
  lastSync: {
    never: 'Not synced yet',
    justNow: 'Last synced just now',
    today: 'Last synced {{duration}} ago',
    earlier: 'Last synced on {{date}}',
  },
  progressLabel: 'Backup progress',
  choiceWaitingSummary: 'Finish setting up backup',
  uploadOrMerge: {
    title: 'Back up this phone’s places',
    message:
      'This phone has {{places}} and {{visits}}. Choose how they join your account. Nothing is deleted or shared either way.',
    merge: 'Merge',
    mergeDescription:
      'Joins matching groups and places with those already in your account, and keeps every visit.',
    upload: 'Upload',
    uploadDescription:
      'Adds this phone’s groups as they are. A place that your account already has will show twice.',
    recommended: 'Recommended',
    chosen: 'Backup is on',
  },
  differentAccount: {
    title: 'These places are from another account',
    message:
      'This phone has {{places}} and {{visits}} from the account you used before. Nothing syncs until you choose. To go back to that account, sign out.',
    keep: 'Copy to this account',
    keepDescription: 'They become private places here. The other account stays as it is.',
    remove: 'Remove from this phone',
    removeDescription: 'This phone then shows only what this account has.',
    confirmTitle: 'Remove them from this phone?',
    confirmSynced:
      'You can get them back from the other account, if it still exists and has the monthly plan.',
    confirmUnsynced_one:
      '{{count, number}} change was never backed up and will be lost. You can get the rest back from the other account, if it still exists and has the monthly plan.',
    confirmUnsynced_other:
      '{{count, number}} changes were never backed up and will be lost. You can get the rest back from the other account, if it still exists and has the monthly plan.',
    confirm: 'Remove',
  },
  readOnly: {
    title: 'This shared group is read-only',
    message:
      'Sharing needs the monthly plan. A private copy has its places and your own visits, and is yours to edit.',
    copy: 'Make a private copy',
    copied: 'Copied to your private group “{{name}}”',
  },
  toasts: {
    revoked: 'You are no longer in “{{name}}”.',
    copied_one: 'You keep a private copy of {{count, number}} place that was shared.',
    copied_other: 'You keep private copies of {{count, number}} places that were shared.',
    reverted_one: '{{count, number}} change was not allowed and has been undone.',
    reverted_other: '{{count, number}} changes were not allowed and have been undone.',
    refused_one: '{{count, number}} change could not be backed up. It stays on this phone.',
    refused_other: '{{count, number}} changes could not be backed up. They stay on this phone.',
    failed: 'Could not sync. Your changes are safe on this phone.',
  },
} as const;
