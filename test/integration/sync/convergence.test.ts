import * as fc from 'fast-check';

import { getVisits } from '../../../src/domain/placeEntry';
import { isLive } from '../../../src/domain/records';
import { decodeBatch, listRecords, type RecordBatch } from '../../../src/sync/wireFormat';
import { syncInOrder, type SyncDevice } from '../../support/SyncDevice';
import { setUpDevServer } from '../support/setUpDevServer';
import { commandArbitrary, runCommand, type Command } from './commands';
import { Simulation, type Actor } from './Simulation';

const RUN_COUNT = Number(process.env.SYNC_PROPERTY_RUNS ?? 15);
const SEED = Number(process.env.SYNC_PROPERTY_SEED ?? 1);
const TIMEOUT_PER_RUN_MS = 30_000;

const devServer = setUpDevServer();

function getRecords({ state }: SyncDevice): RecordBatch {
  const entries = [...state.entries.values()];

  return {
    groups: [...state.groups.values()],
    places: entries.map(({ place }) => place),
    visits: entries.flatMap(getVisits),
  };
}

/** Whether a deleted visit is redacted depends on who owned its group at the time of the pull. */
function indexById(records: RecordBatch) {
  const visits = records.visits.map((visit) =>
    isLive(visit) ? visit : { ...visit, date: '', createdAt: 0 },
  );

  return Object.fromEntries(
    listRecords({ ...records, visits }).map((record) => [record.id, record]),
  );
}

async function expectServerState({ device, user }: Actor) {
  const serverRecords = decodeBatch(await user.pullRecords());

  expect(indexById(getRecords(device))).toEqual(indexById(serverRecords));
  expect(serverRecords.groups.some(isLive)).toBe(true);
}

function expectNoLostVisit(simulation: Simulation, { device, user }: Actor) {
  const visibleDates = device.listPlaces().flatMap(({ dates }) => dates);
  const lostVisits = [...simulation.expectedVisitsByDate]
    .filter(([, { userCode }]) => userCode === user.userCode)
    .filter(
      ([date, { lat }]) => !visibleDates.includes(date) && !simulation.deletedLatitudes.has(lat),
    );

  expect(lostVisits).toEqual([]);
}

/** A place may be in a shared group only if a user put it there. A redacted one has no name. */
function expectNoLeakedPlace(simulation: Simulation, { device }: Actor) {
  const leakedPlaces = getRecords(device)
    .places.filter(({ name }) => name !== '')
    .filter(
      (place) => device.state.groups.get(place.groupId)?.shared && !simulation.hasPlacement(place),
    );

  expect(leakedPlaces).toEqual([]);
}

function expectNoForeignPrivateRecord({ device, user }: Actor) {
  const { groups, places } = getRecords(device);
  const readableGroupIds = groups
    .filter(({ shared, ownerCode }) => shared || ownerCode === user.userCode)
    .map(({ id }) => id);

  expect(readableGroupIds).toHaveLength(groups.length);
  expect(places.filter(({ groupId }) => !readableGroupIds.includes(groupId))).toEqual([]);
}

async function runSimulation(commands: Command[]) {
  const simulation = await Simulation.create(devServer.createConnection());
  const devices = simulation.actors.map(({ device }) => device);

  for (const command of commands) {
    await runCommand(simulation, command);
    simulation.actors.forEach((actor) => expectNoLeakedPlace(simulation, actor));
  }

  // The first round sends the edits, the second the private copies, and the third delivers those.
  await syncInOrder(...devices, ...devices, ...devices);

  for (const actor of simulation.actors) {
    await actor.device.restart();
    await expectServerState(actor);
    expectNoLostVisit(simulation, actor);
    expectNoLeakedPlace(simulation, actor);
    expectNoForeignPrivateRecord(actor);
  }
}

it(
  'converges on three devices with no visit lost and no private place leaked',
  async () => {
    const commands = fc.array(commandArbitrary, { maxLength: 80, size: 'max' });

    await fc.assert(fc.asyncProperty(commands, runSimulation), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
    });
  },
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
