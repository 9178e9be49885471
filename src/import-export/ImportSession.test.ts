import { createPickedFile } from '../../dev/createPickedFile';
import { buildPlaceInput } from '../../test/support/builders';
import { createTestStore } from '../../test/support/createTestStore';
import { buildCsv, listPlaces } from '../../test/support/importFiles';
import { addPlace } from '../store/actions/placeActions';
import { ImportSession } from './ImportSession';

const LONG_CSV = buildCsv(...Array.from({ length: 1000 }, (_, index) => `Place ${index},1,2`));

async function setUpSession(text: string) {
  const { store } = await createTestStore({ entries: [] });
  const files = {
    pickFile: jest.fn(async () => createPickedFile('list.csv', text)),
    shareFile: jest.fn(),
  };

  return { store, files, session: new ImportSession(store) };
}

function cancelAtHalf(session: ImportSession, stageName: string) {
  session.state.subscribe(({ stage }) => {
    if (stage.name === stageName && stage.fraction > 0.5) {
      session.resetStage();
    }
  });
}

it('opens one picker for a double tap', async () => {
  const { session, files } = await setUpSession(buildCsv('Sur,1,2'));

  await Promise.all([session.chooseFile(files), session.chooseFile(files)]);

  expect(files.pickFile).toHaveBeenCalledTimes(1);
});

it('imports once for a double tap', async () => {
  const { session, files, store } = await setUpSession(buildCsv('Sur,1,2'));
  await session.chooseFile(files);

  await Promise.all([session.confirmImport(), session.confirmImport()]);

  expect(listPlaces(store)).toHaveLength(1);
});

it('adds no duplicate of a place that was saved after the preview', async () => {
  const { session, files, store } = await setUpSession(buildCsv('Sur,1,2'));
  await session.chooseFile(files);
  addPlace(store, buildPlaceInput({ name: 'Sur', lat: 1, lng: 2 }));

  await session.confirmImport();

  expect(listPlaces(store)).toHaveLength(1);
});

it('stays at the start after reading is canceled', async () => {
  const { session, files } = await setUpSession(LONG_CSV);
  cancelAtHalf(session, 'reading');

  await session.chooseFile(files);

  expect(session.state.getState().stage.name).toBe('start');
});

it('adds nothing after saving is canceled', async () => {
  const { session, files, store } = await setUpSession(LONG_CSV);
  await session.chooseFile(files);
  cancelAtHalf(session, 'saving');

  await session.confirmImport();

  expect(listPlaces(store)).toEqual([]);
});
