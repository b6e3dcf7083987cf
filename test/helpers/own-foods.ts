import { expect } from '@playwright/test';

import type { App } from '@/test/helpers/app';

/** Types into each field, by its label. */
export async function fillAll(app: App, fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
}

/** From the Diary to the empty editor. */
export async function startFood(app: App) {
  await app.tap('Add to Breakfast');
  await app.tap('Create custom food');
}

/** Saves the open editor and waits for the Food card. */
export async function saveToCard(app: App) {
  await app.tap('Save');
  await expect(app.button('Edit this food')).toBeVisible();
}

/** From the Food card to the Diary. */
export async function logAmount(app: App, quantity: string, field = 'Quantity') {
  await app.field(field).fill(quantity);
  await app.tap('Add');
  await app.onDiary();
}

/** From the Diary, by way of the food's card. */
export async function openEditor(app: App, name: string) {
  await app.tap('Add to Lunch');
  await (await app.search(name)).click();
  await app.tap('Edit this food');
}

export async function addIngredient(app: App, query: string, grams: string) {
  await app.tap('Add ingredient');
  await (await app.search(query)).click();
  await expect(app.button('Put in recipe')).toBeVisible();
  if (await app.field('Number of portions').isVisible()) await app.tab('Grams');
  await app.field('Quantity').fill(grams);
  await app.tap('Put in recipe');
}
