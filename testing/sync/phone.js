import { setImmediate as nextTurn } from 'node:timers/promises';
import { createRequest } from '../../src/api/request.js';
import { syncCalls } from '../../src/api/sync.js';
import { readActivity } from '../../src/db/activity.js';
import { openLocalStore } from '../../src/db/localStore.js';
import { createSyncEngine } from '../../src/sync/engine.js';
import { Disk } from './disk.js';
import { createPower } from './power.js';
import { anActivity, anItem, aSpace } from './records.js';
import { createScreen, memoryStorage } from './screen.js';

/** The real store, engine and request wrapper, with a disk that outlives a kill and a line that a test controls. */
export class Phone {
  notices = [];
  clockError = 0;
  disk = new Disk();
  storage = new Map();
  /** Carries one request. Replace it to lose, delay or repeat things. */
  line = (request) => this.world.deliver(request);

  constructor(world, person) {
    Object.assign(this, { world, person, deviceId: world.newId() });
  }

  /** Also a relaunch: whatever was in memory or not yet committed is gone. */
  async launch() {
    const power = createPower();
    const { shown, onCommit } = createScreen();
    const now = () => this.world.now() + this.clockError;
    const sqlite = power.supply(this.disk.connect(), ['execAsync', 'runAsync', 'getFirstAsync']);
    const cursors = power.supply(memoryStorage(this.storage), ['getItem', 'setItem', 'removeItem']);
    const { fetch } = power.supply({ fetch: (url, init) => this.#fetch(url, init) }, ['fetch']);
    const request = createRequest({ baseUrl: '', getToken: () => this.token, fetch });
    const store = await openLocalStore({ sqlite, newId: this.world.newId, now, onCommit });
    await store.load();
    const onNotice = (notice) => this.notices.push(notice);
    const engine = createSyncEngine({ store, api: syncCalls(request), cursors, now, onNotice });
    Object.assign(this, { power, shown, request, store, engine });
  }

  async #fetch(url, { method, headers, body, signal }) {
    // Work already under way on the phone finishes first, which keeps a seed's order of events fixed.
    await nextTurn();
    const { status, text } = await this.line({ url, method, headers, body }, signal);
    return { status, text: async () => text };
  }

  /** Past the device limit, takes over from the first device listed. */
  async signIn() {
    const { token, profile, deviceLimitReached } = await this.world.signIn(this.person, this.deviceId);
    Object.assign(this, { token, userId: profile.id });
    if (deviceLimitReached) await this.world.takeOver(token);
  }

  async reinstall() {
    this.disk.close();
    Object.assign(this, { disk: new Disk(), storage: new Map() });
    await this.launch();
  }

  sync() {
    return this.engine.run();
  }

  item(id) {
    return this.shown.items.get(id);
  }

  get privateSpace() {
    return [...this.shown.spaces.values()].find((space) => space.ownerId === this.userId && !space.familyId);
  }

  /** Saves records of one type in one write, each item with its activity, as the app does. */
  async save(type, ...records) {
    const logged = (item) =>
      anActivity(item, { id: this.world.newId(), userId: this.userId, at: this.store.serverNow() });
    const changes = records.flatMap((record) => [
      { type, record },
      ...(type === 'item' ? [{ type: 'activity', record: logged(record) }] : []),
    ]);
    const [first] = await this.store.write(() => changes);
    return first.record;
  }

  addItem(fields) {
    const defaults = { id: this.world.newId(), spaceId: this.privateSpace?.id, createdBy: this.userId };
    return this.save('item', anItem({ ...defaults, ...fields }));
  }

  editItem(id, fields) {
    return this.save('item', { ...this.item(id), ...fields });
  }

  addSpace(fields) {
    return this.save('space', aSpace({ id: this.world.newId(), ownerId: this.userId, ...fields }));
  }

  editSpace(id, fields) {
    return this.save('space', { ...this.shown.spaces.get(id), ...fields });
  }

  activity() {
    return this.store.read((sqlite) => readActivity(sqlite, 'true'));
  }

  async overwrittenVersionsOf(id) {
    return (await this.store.activityOf(id)).map((entry) => entry.overwritten).filter(Boolean);
  }
}
