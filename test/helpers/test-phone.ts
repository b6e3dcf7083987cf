import '@/services/i18n';

import { planFromFile, planUndo, restore, shareBackup } from '@/services/backup';
import { TABLE_NAMES } from '@/services/backup/format';
import { openStores, type Stores } from '@/services/stores';
import { applyRatios } from '@/services/stores/ratios';
import { memoryKeyValue, memorySql } from '@/test/helpers/memory-storage';
import { ADULT } from '@/test/helpers/report';

export const PROFILE = { ...ADULT, name: 'Zoë' };

export const ignore = () => undefined;
export const single = (ratioSingle) => ({ ratioMode: 'single', ratioSingle, slotRatios: null });
export const fileOf = (text) => ({ bytes: Buffer.byteLength(text), readText: async () => text });

/** The app's stores over storage that outlives them. */
export class TestPhone {
  stores: Stores;
  /** Stands between the app and its storage. It gets each call's name and its SQL or key. */
  intercept = (_call: string, proceed: () => Promise<unknown>) => proceed();

  constructor(
    readonly sql,
    readonly keyValue,
  ) {}

  static async blank(bytes?: Uint8Array, items?: Map<string, string>) {
    return new TestPhone(await memorySql(bytes), memoryKeyValue(items));
  }

  static async setUp(ratio = 10) {
    const phone = await (await TestPhone.blank()).launch();
    await applyRatios(phone.data, single(ratio), { profile: PROFILE });
    return phone;
  }

  get data() {
    return this.stores.data;
  }

  get state() {
    return this.data.store.getState();
  }

  /** The database file. */
  bytes = () => Buffer.from(this.sql.database.export());

  async launch() {
    // What SQLite's journal does to a transaction that a killed process left open.
    this.sql.database.exec('SAVEPOINT any; ROLLBACK');
    const watched = (port, names) =>
      Object.fromEntries(
        names.map((name) => [
          name,
          async (...args) => this.intercept(`${name} ${args[0]}`, () => port[name](...args)),
        ]),
      );
    this.stores = await openStores({
      keyValue: watched(this.keyValue, ['getItem', 'setItem', 'removeItem']),
      openSql: async () => watched(this.sql, ['execAsync', 'runAsync', 'getAllAsync']),
    });
    return this;
  }

  /** Makes every storage call that matches fail, or with no pattern none. */
  failAt(pattern?: RegExp) {
    this.intercept = (call, proceed) =>
      pattern?.test(call) ? Promise.reject(new Error('Storage failed')) : proceed();
  }

  query = (source) => this.sql.getAllAsync(source, []);

  /** Every stored row, read behind the app's back. */
  async tables() {
    const found = { foodUse: await this.query('SELECT * FROM foodUse ORDER BY foodId') };
    for (const name of TABLE_NAMES)
      found[name] = await this.query(`SELECT * FROM ${name} ORDER BY id`);
    return found;
  }

  /** The day as a screen would get it. */
  async day(date) {
    const stop = this.data.watchDay(date);
    await this.data.loadDay(date);
    const day = this.state.days[date];
    stop();
    return day;
  }

  async backUp(onProgress = ignore) {
    let text;
    const shareText = async ({ parts }) => void (text = parts.join(''));
    await shareBackup(this.data, { shareText }, onProgress);
    return text;
  }

  plan = (text) => planFromFile(this.data, fileOf(text), ignore);
  restore = async (text, onProgress = ignore) =>
    restore(this.data, await this.plan(text), onProgress);
  undoRestore = async () => restore(this.data, await planUndo(this.data, ignore), ignore);
}
