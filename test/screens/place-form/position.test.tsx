import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { PLACE_RECORDS } from '../../../dev/fake-api/placeRecords';
import { FakeLocation } from '../../fakes/FakeLocation';
import { buildGroup, TEST_POSITION } from '../../support/builders';
import { getPositionNorth } from '../../support/getPositionNorth';
import { pressButton, selectOption } from '../../support/interactions';
import {
  fillField,
  panMap,
  pressAndroidBack,
  readStoredPlaces,
  renderMap,
  tapMap,
  tapMapAt,
} from '../../support/mapSteps';
import { renderEditForm, SAVED_DETAILS } from './renderEditForm';

const { granoFino, tallerDePasta } = PLACE_RECORDS;
const UNLISTED_POSITION = getPositionNorth(2000);

async function movePin(position) {
  await pressButton('Adjust pin');
  await panMap(position);
  await pressButton('Set position');
}

describe('adjusting a new pin', () => {
  it('keeps the name, note and group', async () => {
    await renderMap({ groups: [buildGroup(), buildGroup({ id: randomUUID(), name: 'Wine' })] });
    await tapMap();
    await fillField('Name', 'Our corner');
    await fillField('Note', 'Try the bun');
    await selectOption('Wine');

    await movePin(granoFino);

    expect(await screen.findByText('Requena 1020')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Our corner');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Try the bun');
    expect(screen.getByRole('radio', { name: 'Wine' })).toBeChecked();
  });

  it('replaces a name that was filled in', async () => {
    await renderMap();
    await tapMapAt(granoFino);
    await screen.findByDisplayValue('Grano Fino');

    await movePin(tallerDePasta);

    expect(await screen.findByDisplayValue('Taller de Pasta')).toBeOnTheScreen();
  });

  it('keeps the name of a search result', async () => {
    await renderMap();
    await pressButton('Search this area');
    await selectOption('Café');
    await pressButton(/Grano Fino/);

    await movePin(tallerDePasta);

    expect(await screen.findByText('Juan Paullier 1184')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Grano Fino');
  });

  it('keeps the position on Cancel', async () => {
    const { services } = await renderMap();
    await tapMap();
    await fillField('Name', 'Our corner');
    await pressButton('Adjust pin');
    await panMap(UNLISTED_POSITION);

    await pressButton('Cancel');
    await pressButton('Save');

    expect(await readStoredPlaces(services)).toMatchObject([TEST_POSITION]);
  });

  it('does not look the same position up twice', async () => {
    const { api } = await renderMap();
    await tapMapAt(granoFino);
    await screen.findByDisplayValue('Grano Fino');

    await movePin(granoFino);

    expect(api.requestLog).toHaveLength(1);
  });

  if (Platform.OS === 'android') {
    it('returns to the form on Android back', async () => {
      await renderMap();
      await tapMap();
      await fillField('Name', 'Our corner');
      await pressButton('Adjust pin');

      await pressAndroidBack();

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Our corner');
    });
  }
});

describe('adjusting a saved place', () => {
  let app;

  beforeEach(async () => {
    app = await renderEditForm();
  });

  it('takes the new address, but not the name or hours of the place there', async () => {
    await movePin(granoFino);
    await screen.findByText('Requena 1020');

    await pressButton('Save');

    expect(await readStoredPlaces(app.services)).toMatchObject([
      {
        name: 'Café Lune',
        lat: granoFino.lat,
        address: 'Requena 1020',
        providerId: null,
        hoursJson: null,
      },
    ]);
  });

  it('drops the old address and hours when it is moved offline', async () => {
    await app.setOnline(false);
    await movePin(UNLISTED_POSITION);

    await pressButton('Save');

    expect(await readStoredPlaces(app.services)).toMatchObject([
      { ...UNLISTED_POSITION, address: null, hoursJson: null },
    ]);
  });

  it('keeps the address and hours after a move within the building', async () => {
    const entrance = getPositionNorth(5);
    await movePin(entrance);

    await pressButton('Save');

    expect(await readStoredPlaces(app.services)).toMatchObject([{ ...entrance, ...SAVED_DETAILS }]);
  });

  it('asks before discarding the move', async () => {
    await movePin(UNLISTED_POSITION);

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('"Use my location"', () => {
  it.each([
    ['moves the pin to the fix', 'located', TEST_POSITION],
    ['leaves the pin where it is when location is denied', 'denied', UNLISTED_POSITION],
  ] as const)('%s', async (_behavior, outcome, expectedPosition) => {
    const { services } = await renderMap({ services: { location: new FakeLocation(outcome) } });
    await tapMapAt(UNLISTED_POSITION);
    await fillField('Name', 'Our corner');

    await pressButton('Use my location');
    await pressButton('Save');

    expect(await readStoredPlaces(services)).toMatchObject([expectedPosition]);
  });
});
