import { buildCsv, parseFile } from '../../../test/support/importFiles';

function parseDates(cells: string[], options = {}) {
  const rows = cells.map((cell, index) => `Place ${index},1,2,,"${cell}"`);

  return parseFile('Favorites.csv', buildCsv(...rows), options);
}

it.each([
  '2026-12-22',
  '2026/12/22',
  '20261222',
  '22/12/2026',
  '12/22/2026',
  '12/22/26',
  '22.12.2026',
  '22 Dec 2026',
  '22-Dec-26',
  'Dec 22, 26',
  'December 22nd, 2026',
  'Tuesday, 22 December 2026',
  '2026年12月22日',
  '２０２６-１２-２２',
  '2026-12-22T23:30:00Z',
  '12/22/2026 8:15 PM',
  '46378',
])('reads %s as 2026-12-22', async (cell) => {
  const { places } = await parseDates([cell]);

  expect(places).toMatchObject([{ visitDates: ['2026-12-22'] }]);
});

it('reads the British abbreviation of September', async () => {
  const { places } = await parseDates(['5 Sept 2026']);

  expect(places).toMatchObject([{ visitDates: ['2026-09-05'] }]);
});

it.each(['', '-', 'Never', 'Never visited', 'Not yet', 'n/a'])(
  'reads "%s" as no visit',
  async (cell) => {
    const { places } = await parseDates([cell]);

    expect(places).toMatchObject([{ visitDates: [] }]);
  },
);

it.each(['last spring', '2026-02-30', '2026', '0026-01-05'])(
  'skips a row dated %s',
  async (cell) => {
    const { skippedRows } = await parseDates([cell]);

    expect(skippedRows).toMatchObject([{ reason: 'invalidDate' }]);
  },
);

it('reports both readings of a date that could be day-first or month-first', async () => {
  await expect(parseDates(['2026-01-01', '3/4/2026'])).rejects.toHaveProperty('problem', {
    code: 'ambiguousDate',
    rowNumber: 3,
    text: '3/4/2026',
    readings: [
      { order: 'dayFirst', date: '2026-04-03' },
      { order: 'monthFirst', date: '2026-03-04' },
    ],
  });
});

it('takes the order from a later date in the column', async () => {
  const { places } = await parseDates(['03/04/2026', '22/12/2026']);

  expect(places[0].visitDates).toEqual(['2026-04-03']);
});

it('takes no order from a column that mixes both', async () => {
  const result = parseDates(['03/04/2026', '22/12/2026', '12/22/2026']);

  await expect(result).rejects.toHaveProperty('problem.code', 'ambiguousDate');
});

it('applies the order that the user chose', async () => {
  const { places } = await parseDates(['03/04/2026'], { dateOrder: 'monthFirst' });

  expect(places[0].visitDates).toEqual(['2026-03-04']);
});

it('accepts a date whose readings agree', async () => {
  const { places } = await parseDates(['05/05/2026']);

  expect(places[0].visitDates).toEqual(['2026-05-05']);
});
