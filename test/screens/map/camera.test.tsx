import { fireEvent, screen } from '@testing-library/react-native';

import { PLACE_RECORDS } from '../../../dev/fake-api/placeRecords';
import { FakeLocation } from '../../fakes/FakeLocation';
import { FakeMapView } from '../../fakes/FakeMapView';
import { buildEntry, TEST_POSITION } from '../../support/builders';
import { openTab, pressButton, selectOption } from '../../support/interactions';
import { getCamera, panMap, renderMap, TEST_CAMERA } from '../../support/mapSteps';
import { advanceTime } from '../../support/renderApp';
import { renderSignedInApp } from '../../support/renderSignedInApp';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const PARIS_CAMERA = { ...PARIS, zoom: 13 };
const FITTED_PARIS_CAMERA = { lat: expect.closeTo(PARIS.lat, 6), lng: PARIS.lng, zoom: 15 };

/** Jest has no layout engine, and the map waits for the height of a sheet. */
function measureSheet() {
  fireEvent(screen.getByRole('button', { name: 'Close' }), 'layout', {
    nativeEvent: { layout: { height: 400 } },
  });
}

describe('the location button', () => {
  it('moves to the fix and draws the position', async () => {
    await renderMap({
      settings: { lastCamera: PARIS_CAMERA },
      services: { location: new FakeLocation() },
    });

    await pressButton('Go to my location');

    expect(getCamera()).toEqual({ ...TEST_POSITION, zoom: 13 });
    expect(screen.getByLabelText('User position')).toBeOnTheScreen();
  });

  it('zooms in from a view of the world', async () => {
    await renderMap({ settings: { lastCamera: null }, services: { location: new FakeLocation() } });

    await pressButton('Go to my location');

    expect(getCamera()).toEqual({ ...TEST_POSITION, zoom: 15 });
  });

  it('leaves the map where it is when location is denied', async () => {
    await renderMap({ settings: { lastCamera: PARIS_CAMERA } });

    await pressButton('Go to my location');

    expect(screen.getByText('Location off — enable in settings')).toBeOnTheScreen();
    expect(getCamera()).toEqual(PARIS_CAMERA);
  });
});

describe('with "Go to my location when the app opens"', () => {
  const settings = { locateOnOpen: true, lastCamera: PARIS_CAMERA };

  it('moves to the fix at launch', async () => {
    await renderMap({ settings, services: { location: new FakeLocation() } });

    expect(getCamera()).toMatchObject(TEST_POSITION);
  });

  it('does not read the location again on a return to the map', async () => {
    const location = new FakeLocation();
    await renderMap({ settings, services: { location } });

    await openTab('Settings');
    await openTab('Map');

    expect(location.requestFix).toHaveBeenCalledTimes(1);
  });
});

it('opens on the saved places when no camera is saved', async () => {
  await renderMap({ entries: [buildEntry(PARIS)], settings: { lastCamera: null } });

  expect(getCamera()).toEqual(FITTED_PARIS_CAMERA);
});

it('brings the first places into view when they arrive by sync', async () => {
  const { api } = await renderSignedInApp({ plan: 'active', entries: [buildEntry(PARIS)] });
  await advanceTime(5000);
  screen.unmount();

  await renderSignedInApp({ api, settings: { lastCamera: TEST_CAMERA } });
  await advanceTime(5000);

  expect(getCamera()).toEqual(FITTED_PARIS_CAMERA);
});

it('moves to a place whose sheet opens over the map', async () => {
  await renderMap({ entries: [buildEntry(PARIS)] });

  await pressButton(/Go next/);
  measureSheet();

  expect(getCamera()).toMatchObject(PARIS);
});

describe('adding a place on a view of the world', () => {
  beforeEach(async () => {
    await renderMap({ settings: { lastCamera: null }, services: { location: new FakeLocation() } });
    await pressButton('Add a place');
    measureSheet();
  });

  it('does not zoom in on the dropped pin', () => {
    expect(getCamera().zoom).toBe(1);
  });

  it('zooms in after "Use my location"', async () => {
    await pressButton('Use my location');

    expect(getCamera()).toEqual({ ...TEST_POSITION, zoom: 15 });
  });
});

it('centers a place once it is added', async () => {
  await renderMap({ entries: [buildEntry()] });
  await pressButton('Search this area');
  await selectOption('Café');
  await pressButton(/Grano Fino/);

  await pressButton('Save');

  expect(getCamera().lat).toBe(PLACE_RECORDS.granoFino.lat);
});

it('stays put when a sheet opens over Lists', async () => {
  await renderMap({
    entries: [buildEntry(), buildEntry({ ...PARIS, name: 'Chez Nous', visitedDaysAgo: [20] })],
  });
  await openTab('Lists');

  await pressButton('Chez Nous');
  measureSheet();

  expect(getCamera()).toEqual(TEST_CAMERA);
});

it('does not render the screen again when the map pans', async () => {
  const MapView = jest.fn((props) => <FakeMapView {...props} />);
  await renderMap({ entries: [buildEntry()], services: { MapView } });
  MapView.mockClear();

  await panMap(PARIS_CAMERA);

  expect(MapView).not.toHaveBeenCalled();
});
