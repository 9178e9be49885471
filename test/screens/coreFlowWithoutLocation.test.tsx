import { screen } from '@testing-library/react-native';

import { FakeLocation } from '../fakes/FakeLocation';
import { openTab, pressButton, selectOption } from '../support/interactions';
import { renderApp } from '../support/renderApp';

it('adds a place, lists it, records a visit and shows its history with no location call', async () => {
  const location = new FakeLocation('denied');
  const { user } = await renderApp({ services: { location } });

  await user.press(await screen.findByLabelText('Map surface'));
  await user.paste(await screen.findByLabelText('Name'), 'Horno Sur');
  await pressButton('Save');

  await openTab('Lists');
  await selectOption('Nearby and due');
  await selectOption('Where to go next');
  await user.press(screen.getByText('Horno Sur'));

  await pressButton('Visited today');
  await pressButton('History');

  expect(await screen.findByText('Today')).toBeOnTheScreen();
  expect(location.requestFix).not.toHaveBeenCalled();
});
