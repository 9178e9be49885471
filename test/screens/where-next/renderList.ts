import { screen } from '@testing-library/react-native';

import { openTab } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const VISIT_LABEL_PREFIX = 'Visited today: ';

export async function renderList(seed) {
  const app = await renderApp(seed);
  await openTab('Lists');

  return app;
}

export function getRowNames() {
  return screen
    .queryAllByLabelText(new RegExp(`^${VISIT_LABEL_PREFIX}`))
    .map(({ props }) => props.accessibilityLabel.replace(VISIT_LABEL_PREFIX, ''));
}

export function getTopPick() {
  return screen.getByRole('button', { name: /^(Top pick today|Pick \d+ of \d+)$/ });
}
