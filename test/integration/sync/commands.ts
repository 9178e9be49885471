/** What can happen in a simulation. Each command picks its targets by index, so that it can shrink. */
import * as fc from 'fast-check';

import { GROUP_NAMES } from '../../../dev/createStandaloneEngine';
import { ApiError } from '../../../src/api/ApiError';
import { addDays } from '../../../src/domain/calendarDate';
import { getVisits } from '../../../src/domain/placeEntry';
import { isLive } from '../../../src/domain/records';
import { ActionError } from '../../../src/store/actions/ActionError';
import { deleteGroup } from '../../../src/store/actions/groupActions';
import { deletePlace, restorePlace, updatePlace } from '../../../src/store/actions/placeActions';
import { deleteVisits, recordVisit, restoreVisits } from '../../../src/store/actions/visitActions';
import { selectVisibleGroups } from '../../../src/store/selectors';
import { isDerivedId } from '../../../src/sync/derivedIds';
import { copyGroupPrivately } from '../../../src/sync/privateCopies';
import { removeLeftGroup } from '../../../src/sync/revocations';
import type { Simulation } from './Simulation';

const CLOCK_OFFSETS_MS = [-86_400_000, -300_000, 0, 300_000, 86_400_000];
const MAX_VARIANT = 11;

export interface Command {
  name: keyof typeof COMMANDS;
  actorIndex: number;
  targetIndex: number;
  variant: number;
}

function pickItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

function createContext(simulation: Simulation, { actorIndex, targetIndex, variant }: Command) {
  const actor = simulation.actors[actorIndex];
  const { state, store } = actor.device;
  const groups = selectVisibleGroups(state);
  const entries = [...state.entries.values()]
    .filter(({ place }) => isLive(place))
    .sort((first, second) => first.place.lat - second.place.lat);
  const visits = entries
    .flatMap(getVisits)
    .filter(isLive)
    .sort((first, second) => first.date.localeCompare(second.date));

  return {
    ...actor,
    simulation,
    store,
    variant,
    group: pickItem(groups, variant)!,
    otherGroup: pickItem(groups, targetIndex)!,
    sharedGroup: pickItem(
      groups.filter(({ shared }) => shared),
      targetIndex,
    ),
    place: pickItem(entries, targetIndex)?.place,
    visit: pickItem(visits, targetIndex),
  };
}

type Context = ReturnType<typeof createContext>;

function visitPlace({ simulation, store, user, place }: Context) {
  if (place) {
    const date = addDays('2020-01-01', simulation.getSerialNumber());
    recordVisit(store, place.id, date);
    simulation.expectedVisitsByDate.set(date, { userCode: user.userCode, lat: place.lat });
  }
}

function movePlace({ simulation, store, place, group }: Context) {
  if (place) {
    updatePlace(store, place.id, { groupId: group.id });
    simulation.recordPlacement({ ...place, groupId: group.id });
  }
}

const EDIT_COMMANDS = {
  visitPlace,
  movePlace,
  addGroup: ({ simulation, device }) => device.addGroup(`Group ${simulation.getSerialNumber()}`),
  addPlace({ simulation, device, group }) {
    const lat = simulation.getSerialNumber() / 10;
    simulation.recordPlacement(device.addPlace('Place', { lat, groupId: group.id }));
  },
  renamePlace: ({ simulation, store, place }) =>
    place && updatePlace(store, place.id, { name: `Place ${simulation.getSerialNumber()}` }),
  async deletePlaceWithOptionalUndo({ simulation, device, store, place, variant }) {
    if (place) {
      deletePlace(store, place.id);
      simulation.deletedLatitudes.add(place.lat);
    }

    if (place && variant % 2 === 1) {
      await device.sync();
      restorePlace(store, place.id);
    }
  },
  async deleteVisitWithOptionalUndo({ simulation, device, store, user, visit, variant }) {
    if (!visit) {
      return;
    }

    const expectedVisit = simulation.expectedVisitsByDate.get(visit.date);
    deleteVisits(store, visit.placeId, [visit.id]);
    simulation.expectedVisitsByDate.delete(visit.date);

    if (variant % 2 === 1) {
      await device.sync();
      restoreVisits(store, visit.placeId, [visit.id]);

      // Another author could lose access before the undo syncs.
      if (expectedVisit?.userCode === user.userCode) {
        simulation.expectedVisitsByDate.set(visit.date, expectedVisit);
      }
    }
  },
  deleteGroup({ simulation, device, store, group, otherGroup }) {
    const places = [...device.state.entries.values()].map(({ place }) => place);

    if (group !== otherGroup) {
      deleteGroup(store, group.id, otherGroup.id);
      places
        .filter(({ groupId }) => groupId === group.id)
        .forEach((place) => simulation.recordPlacement({ ...place, groupId: otherGroup.id }));
    }
  },
} satisfies Record<string, (context: Context) => unknown>;

const SHARING_COMMANDS = {
  async shareGroup({ simulation, user, otherUser, group }) {
    // Sync fills the groups that it creates, so the log of placements says nothing about them.
    if (!isDerivedId(group.id)) {
      await user.addMember(group.id, otherUser);
      simulation.laterSharedGroupIds.add(group.id);
    }
  },
  copyGroup: ({ store, sharedGroup }) =>
    sharedGroup && copyGroupPrivately(store, sharedGroup.id, GROUP_NAMES),
  async endMembership({ store, user, otherUser, sharedGroup }) {
    if (sharedGroup?.ownerCode === user.userCode) {
      await user.removeMember(sharedGroup.id, otherUser.userCode);
    } else if (sharedGroup) {
      await user.removeMember(sharedGroup.id, user.userCode);
      removeLeftGroup(store, sharedGroup.id, GROUP_NAMES);
    }
  },
} satisfies Record<string, (context: Context) => unknown>;

const DEVICE_COMMANDS = {
  sync: ({ device }) => device.sync(),
  loseResponse: ({ device, variant }) => device.syncWithLostResponse(variant % 3),
  visitDuringSync: (context) => context.device.syncWithInterruption(() => visitPlace(context)),
  moveDuringSync: (context) => context.device.syncWithInterruption(() => movePlace(context)),
  crashDuringSync: ({ device, variant }) =>
    device.crashDuring(() => device.engine.syncNow(), variant),
  restart: ({ device }) => device.restart(),
  skewClock: ({ device, variant }) => (device.clockOffsetMs = pickItem(CLOCK_OFFSETS_MS, variant)!),
} satisfies Record<string, (context: Context) => unknown>;

const COMMANDS = { ...EDIT_COMMANDS, ...SHARING_COMMANDS, ...DEVICE_COMMANDS };
const FREQUENT_COMMAND_NAMES = ['visitPlace', 'sync', 'shareGroup', 'movePlace'] as const;

export const commandArbitrary: fc.Arbitrary<Command> = fc.record({
  name: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...(Object.keys(COMMANDS) as Command['name'][])) },
    { weight: 1, arbitrary: fc.constantFrom(...FREQUENT_COMMAND_NAMES) },
  ),
  actorIndex: fc.nat(2),
  targetIndex: fc.nat(MAX_VARIANT),
  variant: fc.nat(MAX_VARIANT),
});

function isRefusal(error: unknown) {
  return error instanceof ActionError || (error instanceof ApiError && error.kind === 'rejected');
}

/** A random command is often one that the rules refuse, which leaves the simulation as it was. */
export async function runCommand(simulation: Simulation, command: Command) {
  try {
    await COMMANDS[command.name](createContext(simulation, command));
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
  }
}
