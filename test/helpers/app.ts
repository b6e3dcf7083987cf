import { expect, type Locator, type Page } from '@playwright/test';

/** ciqual:30991, with 60 g of carbohydrate per 100 g. */
export const FOOD_F_NAME = 'Jelly, blackberry';
export const TODAY = '2027-03-10';
export const YESTERDAY = '2027-03-09';

type Person = {
  birthDate?: string;
  height?: string;
  weight?: string;
  ratio?: string;
  type?: string;
};
type Meal = { slot?: string; time?: string; query?: string };

/** Drives the app through its screens, as a person would. */
export class App {
  constructor(readonly page: Page) {}

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  field = (name: string) => this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  part = (testId: string | RegExp) => this.page.getByTestId(testId).filter({ visible: true });
  heading = (name: string | RegExp) => this.page.getByRole('heading', { name, exact: true });
  card = (name: string) => this.page.getByRole('group', { name, exact: true });
  doses = (slot: string) => this.card(slot).getByTestId(/^insulin-/);
  entries = (slot: string) => this.card(slot).getByTestId('entry');
  sheet = () => this.page.getByRole('dialog');
  tap = (name: string | RegExp) => this.button(name).last().click();
  tab = (name: string) => this.page.getByRole('tab', { name, exact: true }).click();
  choose = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true }).click();

  /** Sets the wall clock, which then stands still. London is on UTC until late March. */
  async setClock(time: string, date = TODAY) {
    await this.page.clock.setFixedTime(new Date(`${date}T${time}:00Z`));
    await this.resume();
  }

  resume = () => this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  storageFault = (fault: 'slow' | 'failWrites' | 'failReads' | 'none') =>
    this.page.evaluate((value) => localStorage.setItem('dev.storageFault', value), fault);

  async fillProfile({
    birthDate = '1991-06-15',
    height = '165',
    weight = '60',
    ratio = '10',
    type = 'Type 1',
  }: Person = {}) {
    await this.choose('Female');
    await this.field('Birth date').fill(birthDate);
    await this.field('Height').fill(height);
    await this.field('Weight').fill(weight);
    await this.choose('Moderate');
    await this.choose(type);
    await this.field('1 unit covers').fill(ratio);
  }

  /** From a fresh install to the empty Diary. */
  async setUp(person?: Person) {
    await this.page.goto('/');
    await this.tap('I understand');
    await this.fillProfile(person);
    await this.tap('Save');
    await this.onDiary();
  }

  async onDiary() {
    await expect(this.card('Breakfast')).toBeVisible();
    await expect(this.page).toHaveURL(({ pathname }) => pathname === '/');
  }

  async openFromProfile(row: string) {
    await this.tab('Profile');
    await this.tap(new RegExp(`^${row}`));
  }

  async search(query: string): Promise<Locator> {
    await this.field('Search foods').fill(query);
    return this.part('food').filter({ hasText: query }).first();
  }

  /** From the Diary to the Food card, with `grams` typed. The food is F unless a query is given. */
  async openFood(grams: string, { query = FOOD_F_NAME, slot = 'Breakfast', time }: Meal = {}) {
    await this.tap(`Add to ${slot}`);
    await (await this.search(query)).click();
    await expect(this.heading('Per 100 g')).toBeVisible();
    if (await this.field('Number of portions').isVisible()) await this.tab('Grams');
    await this.field('Quantity').fill(grams);
    if (time) await this.field('Time').fill(time);
  }

  async addFood(grams: string, meal?: Meal) {
    await this.openFood(grams, meal);
    await this.tap('Add');
    await this.onDiary();
  }

  async openCarbs(carbs: string, { slot = 'Breakfast', time }: Meal = {}) {
    await this.tap(`Add to ${slot}`);
    await this.tap('Carbs only');
    await this.field('Carbohydrate').fill(carbs);
    if (time) await this.field('Time').fill(time);
  }

  async addCarbs(carbs: string, meal?: Meal) {
    await this.openCarbs(carbs, meal);
    await this.tap('Add');
    await this.onDiary();
  }

  /** Records the latest sitting's dose, as suggested unless `units` are given. */
  async recordDose(units?: string) {
    await this.tap('Record dose taken');
    if (units) await this.field('Units taken').fill(units);
    await this.tap('Record');
    await expect(this.sheet()).toBeHidden();
  }

  async setRatio(ratio: string) {
    await this.openFromProfile('Insulin ratio');
    await this.field('1 unit covers').fill(ratio);
    await this.tap('Save');
    await this.tab('Diary');
  }
}

/** Checks an insulin figure's carbohydrate and units, as shown. */
export async function expectDose(figure: Locator, carbs: number, units: number) {
  await expect(figure.getByText(`${carbs} g carbs`, { exact: true })).toBeVisible();
  await expect(figure.getByText(`${units} U`, { exact: true })).toBeVisible();
}
