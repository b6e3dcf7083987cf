import type { Page } from '@playwright/test';

const panelOf = (page: Page) => page.getByRole('dialog', { name: 'Dev controls' });

/** Works under an open sheet too, as a store does. */
export async function openDevControls(page: Page) {
  await page.getByTestId('dev-controls').locator('button').dispatchEvent('click');
  return panelOf(page);
}

export async function inDevControls(page: Page, work) {
  await work(await openDevControls(page));
  await panelOf(page).getByRole('button', { name: 'Close' }).click();
}

export const setDevSwitch = (page: Page, name: string, isOn: boolean) =>
  inDevControls(page, (panel) => panel.getByRole('switch', { name }).setChecked(isOn));

/** A mode of the store or of the notification permission, by its label. */
export const setDevMode = (page: Page, name: string) =>
  inDevControls(page, (panel) => panel.getByRole('radio', { name }).click());

/** Starts or ends the subscription at a working store, and waits until the app has saved it. */
export async function setPremium(page: Page, isOn: boolean) {
  await setDevSwitch(page, 'Premium', isOn);
  await page.waitForFunction(
    (premium) => localStorage.getItem('carbfolio.entitlement')?.includes(`"premium":${premium}`),
    isOn,
  );
}

export async function addSampleFortnight(page: Page) {
  const panel = await openDevControls(page);
  await panel.getByRole('button', { name: 'Add a sample fortnight' }).click();
  await panel.waitFor({ state: 'hidden' });
}
