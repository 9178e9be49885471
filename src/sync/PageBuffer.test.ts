import { PageBuffer } from './PageBuffer';

function addPages(pageCount: number) {
  const commits: number[][] = [];
  const buffer = new PageBuffer<number>((pages) => commits.push(pages));

  for (let page = 1; page <= pageCount; page++) {
    buffer.addPage(page);
  }

  return { buffer, commits };
}

it('commits in runs that double in length', () => {
  const { commits } = addPages(10);

  expect(commits).toEqual([[1], [2], [3, 4], [5, 6, 7, 8]]);
});

it('commits the remaining pages on a flush', () => {
  const { buffer, commits } = addPages(10);

  buffer.flushPages();

  expect(commits.at(-1)).toEqual([9, 10]);
});

it('commits nothing on a flush without pages', () => {
  const { buffer, commits } = addPages(0);

  buffer.flushPages();

  expect(commits).toEqual([]);
});
