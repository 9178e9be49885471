import { openTab, pressButton } from './interactions';

export const SUBSCRIBE_LABEL = 'Subscribe · €2.49 a month';

export async function openSettingsRow(title: 'Account' | 'Plan') {
  await openTab('Settings');
  await pressButton(new RegExp(`^${title}`));
}
