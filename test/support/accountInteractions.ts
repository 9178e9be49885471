import { AccessibilityInfo } from 'react-native';

import { openTab, pressButton } from './interactions';

export const SUBSCRIBE_LABEL = 'Subscribe · €2.49 a month';

export async function openSettingsRow(title: 'Account' | 'Plan') {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
}

/** Returns what a screen reader has read out so far. */
export function listAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}
