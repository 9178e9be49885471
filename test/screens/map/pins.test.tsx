import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { TOAST_DURATION_MS } from '../../../src/styles/tokens';
import { buildEntry } from '../../support/builders';
import { openPlaceSheet, openTab, pressButton, queryPin } from '../../support/interactions';
import { renderMap, tapMap } from '../../support/mapSteps';
import { advanceTime } from '../../support/renderApp';

describe('presses', () => {
  it('selects a tapped pin and opens its sheet', async () => {
    await renderMap({ entries: [buildEntry({ name: 'Café Lune' })] });

    await openPlaceSheet('Café Lune');

    expect(screen.getByRole('heading', { name: 'Café Lune' })).toBeOnTheScreen();
    expect(queryPin('Café Lune')).toBeSelected();
  });

  it('drops a draft pin and opens Add place on a tap', async () => {
    await renderMap();

    await tapMap();

    expect(screen.getByRole('heading', { name: 'Add place' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Draft pin', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('opens Add place with a haptic on a long press', async () => {
    const { user } = await renderMap();

    await user.longPress(screen.getByLabelText('Map surface'));

    expect(await screen.findByRole('heading', { name: 'Add place' })).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  it('opens Add place at the center of the map from the + button', async () => {
    await renderMap();

    await pressButton('Add a place');

    expect(await screen.findByText('Francisco Araucho 1382')).toBeOnTheScreen();
  });
});

describe('two places at one coordinate', () => {
  beforeEach(async () => {
    await renderMap({
      entries: [buildEntry({ name: 'Ramen Ya' }), buildEntry({ name: 'Taco Norte' })],
    });
    await openPlaceSheet('Ramen Ya');
  });

  it('lists both', () => {
    expect(screen.getByRole('heading', { name: '2 places here' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Ramen Ya/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Taco Norte/ })).toBeOnTheScreen();
  });

  it('opens the sheet of the chosen one', async () => {
    await pressButton(/Taco Norte/);

    expect(screen.getByRole('heading', { name: 'Taco Norte' })).toBeOnTheScreen();
  });
});

describe('when the style cannot load', () => {
  beforeEach(async () => {
    await renderMap({ entries: [buildEntry({ name: 'Café Lune' })] });
    fireEvent(screen.getByLabelText('Map surface'), 'unavailable');
  });

  it('says "Map unavailable"', () => {
    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
  });

  it('does not say it again on a return to the map', async () => {
    await advanceTime(TOAST_DURATION_MS);

    await openTab('Settings');
    await openTab('Map');

    expect(screen.queryByText('Map unavailable')).not.toBeOnTheScreen();
  });

  it('keeps the pins usable', async () => {
    await openPlaceSheet('Café Lune');

    expect(screen.getByRole('heading', { name: 'Café Lune' })).toBeOnTheScreen();
  });
});
