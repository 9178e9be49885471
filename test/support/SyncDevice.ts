import axios, { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import { seedAccount } from '../../dev/account/seedAccount';
import { createStandaloneEngine } from '../../dev/createStandaloneEngine';
import { loadStandaloneStore } from '../../dev/loadStandaloneStore';
import { MemoryStorage } from '../../dev/memoryStorage';
import { createPlainTokenStorage } from '../../dev/plainTokenStorage';
import { GROUP_COLORS, type PlaceInput } from '../../src/domain/inputs';
import { getVisitDays } from '../../src/domain/visitHistory';
import type { ApiConnection, Services } from '../../src/services/Services';
import { addGroup } from '../../src/store/actions/groupActions';
import { addPlace } from '../../src/store/actions/placeActions';
import type { AppStore } from '../../src/store/appState';
import { selectRankedPlaces } from '../../src/store/rankedPlaces';
import { selectVisibleGroups } from '../../src/store/selectors';
import { countPendingChanges } from '../../src/sync/pendingRecords';
import type { SyncEngine } from '../../src/sync/SyncEngine';
import type { SyncReport } from '../../src/sync/syncRun';
import { InterruptibleStorage } from '../fakes/InterruptibleStorage';
import { buildPlaceInput, TEST_TODAY } from './builders';

/** A phone without its screens: the real store, persistence and sync engine. */
export class SyncDevice {
  readonly storage = new InterruptibleStorage();
  store!: AppStore;
  engine!: SyncEngine;
  clockOffsetMs = 0;
  lastReport?: SyncReport;

  private readonly services: Pick<Services, 'api' | 'tokenStorage'>;
  private responseHandlers: ((() => unknown) | undefined)[] = [];
  private lastError: unknown;

  private constructor({ baseUrl, adapter = getAdapter(axios.defaults.adapter) }: ApiConnection) {
    const sendRequest: AxiosAdapter = async (config) => {
      if (this.storage.remainingWriteCount === 0) {
        throw new AxiosError('The app was killed', AxiosError.ERR_NETWORK);
      }

      const response = await adapter(config);
      await this.responseHandlers.shift()?.();

      return response;
    };

    this.services = {
      api: { baseUrl, adapter: sendRequest },
      tokenStorage: createPlainTokenStorage(new MemoryStorage()),
    };
  }

  static async install(connection: ApiConnection) {
    const device = new SyncDevice(connection);
    await device.launch();

    return device;
  }

  /** Returns a fresh install that has signed in with the plan and synced once. */
  static async installSynced(connection: ApiConnection, subject: string) {
    const device = await SyncDevice.install(connection);
    await device.signIn(subject);
    await device.sync();

    return device;
  }

  get state() {
    return this.store.getState();
  }

  get pendingCount() {
    return countPendingChanges(this.state);
  }

  signIn(subject: string) {
    return seedAccount(this.store, this.services, { subject, plan: 'active', isFirstSignIn: true });
  }

  /** Throws unless the sync succeeds. */
  async sync() {
    this.lastError = new Error('Sync did not run, or was aborted');

    if (!(await this.engine.syncNow())) {
      throw this.lastError;
    }
  }

  /** Runs `handler` after the server has handled a request of the sync, before the response arrives. */
  async syncWithInterruption(handler: () => unknown, requestIndex = 0) {
    this.responseHandlers[requestIndex] = handler;
    const hasSucceeded = await this.engine.syncNow();
    this.responseHandlers = [];

    return hasSucceeded;
  }

  syncWithLostResponse(requestIndex = 0) {
    const error = new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    return this.syncWithInterruption(() => Promise.reject(error), requestIndex);
  }

  /** Kills the app once `action` has written `writeCount` storage values, then launches it again. */
  async crashDuring(action: () => unknown, writeCount: number) {
    await this.store.flushWrites();
    this.storage.remainingWriteCount = writeCount;
    await action();
    await this.restart();
  }

  async restart() {
    await this.store.flushWrites();
    this.storage.remainingWriteCount = Infinity;
    await this.launch();
  }

  addGroup(name: string) {
    return addGroup(this.store, { name, intervalDays: 10, color: GROUP_COLORS.blue });
  }

  /** Adds to the first group unless `overrides` names one. */
  addPlace(name: string, overrides: Partial<PlaceInput> = {}) {
    const groupId = selectVisibleGroups(this.state)[0].id;

    return addPlace(this.store, buildPlaceInput({ name, groupId, ...overrides }));
  }

  listGroupNames() {
    return selectVisibleGroups(this.state).map(({ name }) => name);
  }

  /** Returns what the user sees, sorted by place and group name. */
  listPlaces() {
    return selectRankedPlaces(this.state, TEST_TODAY)
      .map(({ place, group }) => ({
        name: place.name,
        group: group.name,
        dates: getVisitDays(this.state.entries.get(place.id)!).map(({ date }) => date),
      }))
      .sort(
        (first, second) =>
          first.name.localeCompare(second.name) || first.group.localeCompare(second.group),
      );
  }

  private async launch() {
    const getNow = () => Date.now() + this.clockOffsetMs;

    this.store = await loadStandaloneStore(this.storage, { getNow });
    this.engine = createStandaloneEngine(this.store, this.services, {
      onReport: (report) => (this.lastReport = report),
      onError: (error) => (this.lastError = error),
    });
  }
}

export async function syncInOrder(...devices: SyncDevice[]) {
  for (const device of devices) {
    await device.sync();
  }
}
