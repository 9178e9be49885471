import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { PLACE_RECORDS } from '../../../dev/fake-api/placeRecords';
import { buildEntry } from '../../support/builders';
import { pressButton, queryPin } from '../../support/interactions';
import { fillField, readStoredPlaces, renderMap, tapMap, tapMapAt } from '../../support/mapSteps';
import { advanceTime } from '../../support/renderApp';

const { granoFino } = PLACE_RECORDS;

describe('the lookup', () => {
  it('supplies the name, address and hours', async () => {
    const { services } = await renderMap();
    await tapMapAt(granoFino);
    await screen.findByDisplayValue('Grano Fino');

    await pressButton('Save');

    expect(await readStoredPlaces(services)).toMatchObject([
      {
        name: 'Grano Fino',
        address: 'Requena 1020',
        providerId: granoFino.providerId,
        hoursJson: JSON.stringify(granoFino.hours),
      },
    ]);
  });

  it('keeps a name that was typed before it answered', async () => {
    await renderMap({ responseDelays: [5000] });
    await tapMapAt(granoFino);
    await fillField('Name', 'Our corner');

    await advanceTime(5000);

    expect(await screen.findByText('Requena 1020')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Our corner');
  });

  it('does not give the hours of the place that it found to a place of another name', async () => {
    const { services } = await renderMap();
    await tapMapAt(granoFino);
    await screen.findByDisplayValue('Grano Fino');

    await fillField('Name', 'The kiosk next door');
    await pressButton('Save');

    expect(await readStoredPlaces(services)).toMatchObject([{ providerId: null, hoursJson: null }]);
  });

  it('lets its name be cleared with one tap', async () => {
    await renderMap();
    await tapMapAt(granoFino);

    await pressButton('Clear the suggestion');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('does not delay saving', async () => {
    const { api } = await renderMap();
    api.availability = 'slow';
    await tapMap();
    await fillField('Name', 'Our corner');

    await pressButton('Save');

    expect(queryPin('Our corner')).toBeOnTheScreen();
  });

  it('says when it finds no name', async () => {
    await renderMap();

    await tapMap();

    expect(await screen.findByText(/^No name found here/)).toBeOnTheScreen();
  });

  it('is repeated once the connection returns', async () => {
    const { setOnline } = await renderMap();
    await setOnline(false);
    await tapMapAt(granoFino);
    await screen.findByText('Could not look up this spot');

    await setOnline(true);

    expect(await screen.findByDisplayValue('Grano Fino')).toBeOnTheScreen();
  });

  it('shows a toast and leaves the name empty when it fails', async () => {
    const { api } = await renderMap();
    api.failRoute('get', /reverse/, 500, 'internal_error');

    await tapMapAt(granoFino);

    expect(await screen.findByText(/^Could not look up this spot/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});

describe('a place that is already saved', () => {
  beforeEach(async () => {
    await renderMap({
      entries: [buildEntry({ name: 'Our corner', providerId: granoFino.providerId })],
    });
  });

  it('is recognized by the lookup', async () => {
    await tapMapAt(granoFino);

    expect(await screen.findByText('Our corner is in Lunch.')).toBeOnTheScreen();
  });

  it('is recognized by a name typed at its position', async () => {
    await tapMap();

    await fillField('Name', 'OUR CORNER');

    expect(screen.getByText('Already saved')).toBeOnTheScreen();
  });

  it('is announced to a screen reader', async () => {
    await tapMapAt(granoFino);
    await screen.findByText('Already saved');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Already saved'),
    );
  });

  it('can be opened', async () => {
    await tapMapAt(granoFino);

    await pressButton('Open');

    expect(screen.getByRole('heading', { name: 'Our corner' })).toBeOnTheScreen();
  });

  it('is not opened over a typed note without a question', async () => {
    await tapMapAt(granoFino);
    await fillField('Note', 'Try the bun');

    await pressButton('Open');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can be saved a second time', async () => {
    await tapMapAt(granoFino);

    await pressButton('Save anyway');

    expect(queryPin('Grano Fino')).toBeOnTheScreen();
  });
});
