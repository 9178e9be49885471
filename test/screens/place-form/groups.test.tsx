import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { buildEntry, buildGroup } from '../../support/builders';
import { buildViewerSeed, OTHER_USER_CODE } from '../../support/buildViewerSeed';
import { openPlaceSheet, pressButton, selectOption } from '../../support/interactions';
import { fillField, readStoredPlaces, renderMap, tapMap } from '../../support/mapSteps';

const lunch = buildGroup({ name: 'Lunch' });
const wine = buildGroup({ id: randomUUID(), name: 'Wine' });
const family = buildGroup({
  id: randomUUID(),
  name: 'Family',
  shared: true,
  ownerCode: OTHER_USER_CODE,
});
const groups = [lunch, wine, family];

it('preselects the group of the last added place', async () => {
  await renderMap({
    groups,
    entries: [buildEntry({ createdAt: 1 }), buildEntry({ groupId: wine.id, createdAt: 2 })],
  });

  await tapMap();

  expect(screen.getByRole('radio', { name: 'Wine' })).toBeChecked();
});

describe('after creating a group from "New"', () => {
  beforeEach(async () => {
    await renderMap();
    await tapMap();
    await fillField('Name', 'Miga');
    await pressButton('New group');
    await fillField('Group name', 'Bakeries');
    await pressButton('Create group');
  });

  it('selects it', async () => {
    expect(await screen.findByRole('radio', { name: 'Bakeries' })).toBeChecked();
  });

  it('keeps the typed name', () => {
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Miga');
  });

  it('still lets another group be selected', async () => {
    await selectOption('My places');

    expect(screen.getByRole('radio', { name: 'My places' })).toBeChecked();
  });
});

it('offers no shared group after the plan has lapsed', async () => {
  await renderMap({ groups, ...buildViewerSeed('lapsed') });

  await tapMap();

  expect(screen.queryByRole('radio', { name: 'Family, shared' })).not.toBeOnTheScreen();
});

it('says who will see a place that is added to a shared group', async () => {
  await renderMap({ groups, ...buildViewerSeed('active') });
  await tapMap();

  await selectOption('Family, shared');

  expect(screen.getByText(/^Members of this group will see this place/)).toBeOnTheScreen();
});

it('offers a member no other group for a place that someone else added', async () => {
  const entry = buildEntry({ name: 'Miga', groupId: family.id, createdBy: OTHER_USER_CODE });
  await renderMap({ groups, entries: [entry], ...buildViewerSeed('active') });
  await openPlaceSheet('Miga');

  await pressButton('Edit');

  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

describe('moving a place into a shared group', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderMap({
      groups,
      entries: [buildEntry({ name: 'Miga' })],
      ...buildViewerSeed('active'),
    }));
    await openPlaceSheet('Miga');
    await pressButton('Edit');
    await selectOption('Family, shared');
    await pressButton('Save');
  });

  it('first says that members will see its notes and visits', () => {
    expect(
      screen.getByText(/members will see this place, its notes and all its visits/),
    ).toBeOnTheScreen();
  });

  it('keeps the place private on Cancel', async () => {
    await pressButton('Cancel');

    expect(await readStoredPlaces(services)).toMatchObject([{ groupId: lunch.id }]);
  });

  it('moves the place once confirmed', async () => {
    await pressButton('Move and share');

    expect(await readStoredPlaces(services)).toMatchObject([{ groupId: family.id }]);
  });
});
