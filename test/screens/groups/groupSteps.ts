import { screen, userEvent, within } from '@testing-library/react-native';

import { openTab, pressButton } from '../../support/interactions';

export async function openGroups() {
  await openTab('Settings');
  await pressButton(/^Groups/);
}

export function queryGroupCard(groupName: string) {
  return (
    screen
      .queryAllByRole('button', { name: /Every (day|\d+ days)/ })
      .find((card) => within(card).queryByText(groupName)) ?? null
  );
}

export async function openGroup(groupName: string) {
  await openGroups();
  await userEvent.press(queryGroupCard(groupName));
}
