import { buildGroup, buildPlaceInput } from '../../test/support/builders';
import { groupInputSchema, placeInputSchema } from './inputs';

it.each([
  ['emoji', '🍜'.repeat(80)],
  ['Arabic', 'مطعم'.repeat(20)],
  ['markup', '<b>&amp;'.repeat(10)],
])('keeps an 80-character name of %s as typed', (_script, name) => {
  expect(placeInputSchema.parse(buildPlaceInput({ name })).name).toBe(name);
});

it.each([
  ['nameRequired', { name: '   ' }],
  ['placeNameTooLong', { name: 'a'.repeat(81) }],
  ['noteTooLong', { note: 'a'.repeat(2001) }],
])('reports %s', (expectedCode, overrides) => {
  expect(placeInputSchema.safeParse(buildPlaceInput(overrides)).error.issues).toMatchObject([
    { message: expectedCode },
  ]);
});

it('removes NUL characters from a name', () => {
  expect(placeInputSchema.parse(buildPlaceInput({ name: 'Ca\0fé' })).name).toBe('Café');
});

it('stores a blank note as null', () => {
  expect(placeInputSchema.parse(buildPlaceInput({ note: ' ' })).note).toBeNull();
});

it.each([0, 366, 1.5, NaN])('rejects an interval of %d days', (intervalDays) => {
  expect(groupInputSchema.safeParse(buildGroup({ intervalDays })).error.issues).toMatchObject([
    { message: 'intervalOutOfRange' },
  ]);
});
