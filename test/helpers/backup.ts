import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { App } from '@/test/helpers/app';

export const openBackup = (app: App) => app.openFromProfile('Backup and restore');

export async function downloadBackup(app: App) {
  const download = app.page.waitForEvent('download');
  await app.tap('Make a backup');
  return readFile(await (await download).path(), 'utf8');
}

export async function chooseBackup(app: App, text: string) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('Choose a backup file');
  await (
    await chooser
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
}

export async function confirm(app: App, label = 'Restore') {
  await app.sheet().getByRole('button', { name: label, exact: true }).click();
  await expect(app.sheet()).toBeHidden();
}

/** From the Disclaimer of a fresh install to the restored Diary. */
export async function restoreAtSetup(app: App, text: string) {
  await app.tap('I understand');
  await app.tap('Restore from a backup');
  await chooseBackup(app, text);
  await confirm(app);
  await app.onDiary();
}
