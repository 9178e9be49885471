import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildGroup } from '../../support/builders';
import { openTab, pressButton, queryPin, selectOption } from '../../support/interactions';
import { fillField } from '../../support/mapSteps';
import { relaunchApp, renderApp } from '../../support/renderApp';
import { openGroup, openGroups, queryGroupCard } from './groupSteps';

async function openNewGroupForm() {
  await openGroups();
  await pressButton('New group');
}

describe('the list', () => {
  it('counts a group’s places by due state', async () => {
    const entries = [[], [10], [12], [9]].map((visitedDaysAgo) => buildEntry({ visitedDaysAgo }));
    await renderApp({ entries });

    await openGroups();

    expect(screen.getByText('Every 10 days · 4 places')).toBeOnTheScreen();
    expect(screen.getByText('1 never visited · 2 due · 1 not yet')).toBeOnTheScreen();
  });
});

describe('a new group', () => {
  it('is saved with its name and preset interval', async () => {
    const { services } = await renderApp();
    await openNewGroupForm();

    await fillField('Group name', 'Date night');
    await selectOption('1 month');
    await pressButton('Create group');
    await relaunchApp(services);
    await openGroups();

    expect(queryGroupCard('Date night')).toHaveTextContent(/Every 30 days/);
  });

  it('starts with 14 days and an unused color', async () => {
    await renderApp();

    await openNewGroupForm();

    expect(screen.getByLabelText('Target interval in days')).toHaveDisplayValue('14');
    expect(screen.getByRole('radio', { name: 'Sky blue' })).toBeChecked();
  });

  it('is created once by a double tap', async () => {
    await renderApp();
    await openNewGroupForm();
    await fillField('Group name', 'Coffee');
    const button = screen.getByRole('button', { name: 'Create group' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(screen.getAllByText('Coffee')).toHaveLength(1);
  });

  it('is selected in the Add place sheet that opened it', async () => {
    const { user } = await renderApp();
    await user.press(await screen.findByLabelText('Map surface'));
    await fillField('Name', 'Horno Sur');

    await pressButton('New group');
    await fillField('Group name', 'Bakeries');
    await pressButton('Create group');

    expect(await screen.findByRole('radio', { name: 'Bakeries', checked: true })).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Horno Sur');
  });
});

describe('an existing group', () => {
  it('can be renamed', async () => {
    await renderApp({ groups: [buildGroup()] });
    await openGroup('Lunch');

    await fillField('Group name', 'Brunch');
    await pressButton('Save');

    expect(queryGroupCard('Brunch')).toBeOnTheScreen();
  });

  it('keeps a new color', async () => {
    const { user } = await renderApp({ groups: [buildGroup()] });
    await openGroup('Lunch');

    await selectOption('Plum');
    await pressButton('Save');
    await user.press(queryGroupCard('Lunch'));

    expect(screen.getByRole('radio', { name: 'Plum' })).toBeChecked();
  });

  it('previews the entered interval', async () => {
    await renderApp({ entries: [buildEntry({ visitedDaysAgo: [8] })] });
    await openGroup('Lunch');

    await selectOption('1 week');

    expect(screen.getByText('1 due')).toBeOnTheScreen();
  });

  it('recolors its pins when the interval changes', async () => {
    await renderApp({ entries: [buildEntry({ visitedDaysAgo: [5] })] });
    await openGroup('Lunch');

    await fillField('Target interval in days', '5');
    await pressButton('Save');
    await pressButton('Back');
    await openTab('Map');

    expect(queryPin('Café Lune')).toHaveStyle({ backgroundColor: '#158415' });
  });

  it.each([
    ['Group name', ' ', 'Enter a name'],
    ['Group name', 'a'.repeat(41), 'Use 40 characters or fewer'],
    ['Target interval in days', '', 'Enter a whole number from 1 to 365'],
    ['Target interval in days', '366', 'Enter a whole number from 1 to 365'],
    ['Target interval in days', '2,5', 'Enter a whole number from 1 to 365'],
  ])('refuses %s "%s"', async (label, text, expectedError) => {
    await renderApp({ groups: [buildGroup()] });
    await openGroup('Lunch');

    await fillField(label, text);
    await pressButton('Save');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('asks before discarding an edit', async () => {
    await renderApp({ groups: [buildGroup()] });
    await openGroup('Lunch');

    await fillField('Group name', 'Brunch');
    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
