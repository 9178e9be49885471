import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/interactions';
import { fillField, readStoredPlaces, renderMap, tapMap } from '../../support/mapSteps';
import { renderEditForm, SAVED_DETAILS } from './renderEditForm';

describe('adding', () => {
  let services;

  beforeEach(async () => {
    ({ services } = await renderMap());
    await tapMap();
  });

  it('stores the trimmed name and note', async () => {
    await fillField('Name', '  Café Lune ');
    await fillField('Note', 'Try the bun\n');

    await pressButton('Save');

    expect(await readStoredPlaces(services)).toMatchObject([
      { name: 'Café Lune', note: 'Try the bun' },
    ]);
  });

  it('stores one place after a double tap on Save', async () => {
    await fillField('Name', 'Café Lune');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    expect(await readStoredPlaces(services)).toHaveLength(1);
  });

  it.each([
    ['emoji', '🥐'.repeat(80)],
    ['Arabic', 'مقهى'.repeat(20)],
    ['markup', '<b>{{name}}</b> & $t(common.save)'.padEnd(80, '!')],
  ])('stores and shows a name of 80 characters with %s as typed', async (_kind, name) => {
    await fillField('Name', name);

    await pressButton('Save');

    expect(await readStoredPlaces(services)).toMatchObject([{ name }]);
    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByText(`Added ${name}`)).toBeOnTheScreen();
  });

  it.each([
    ['Name', 'Enter a name', '   '],
    ['Name', 'Use 80 characters or fewer', 'a'.repeat(81)],
    ['Note', 'Use 2,000 characters or fewer', 'a'.repeat(2001)],
  ])('keeps the text of %s and says "%s"', async (label, expectedError, text) => {
    await fillField('Name', 'Café Lune');
    await fillField(label, text);

    await pressButton('Save');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveProp('value', text);
    expect(await readStoredPlaces(services)).toEqual([]);
  });

  it.each(['Name', 'Note'])('asks before discarding a typed %s', async (label) => {
    await fillField(label, 'Café Lune');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  let app;

  beforeEach(async () => {
    app = await renderEditForm();
  });

  it('returns to the sheet with the new name', async () => {
    await fillField('Name', 'Our corner');

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Our corner' })).toBeOnTheScreen();
  });

  it('keeps the address and hours of a renamed place', async () => {
    await fillField('Name', 'Our corner');

    await pressButton('Save');

    expect(await readStoredPlaces(app.services)).toMatchObject([SAVED_DETAILS]);
  });

  it('sends no coordinates while the pin is not moved', async () => {
    await pressButton('Save');

    expect(app.api.requestLog).toEqual([]);
  });

  it('closes without a question when nothing changed', async () => {
    await pressButton('Close');

    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  it('returns to the sheet when it is closed without saving', async () => {
    // Jest has no layout engine, so the closing animation never emits this event itself.
    fireEvent(screen.getByRole('button', { name: 'Save' }), 'close');

    expect(await screen.findByRole('heading', { name: 'Café Lune' })).toBeOnTheScreen();
  });
});
