import { screen, userEvent } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a chip or a segment. */
export async function selectOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(name: 'Map' | 'Lists' | 'Settings') {
  await userEvent.press(
    await screen.findByLabelText(new RegExp(`^${name}(, \\d+ invitations?)?$`)),
  );
}

/** Also finds a pin beneath a sheet or another tab. */
export function queryPin(placeName: string) {
  return screen.queryByLabelText(`Pin: ${placeName}`, { includeHiddenElements: true });
}

export async function openPlaceSheet(placeName: string) {
  await userEvent.press(await screen.findByLabelText(`Pin: ${placeName}`));
}
