import fc from 'fast-check';

import { carbsAlone } from '@/domain/nutrients';
import { ALSO, MEANINGS } from '@/domain/search/vocabulary';
import { readSearchCases } from '@/scripts/bench/search-cases';
import { allArchiveFoods, createFoodSearch, filterFoods } from '@/services/archive';

const searchWith = (personal) =>
  createFoodSearch({ customFoods: [], favouriteIds: [], useCounts: {}, ...personal });
const search = searchWith({});
const names = (query, count = 3, find = search) =>
  find(query)
    .slice(0, count)
    .map(({ name }) => name);
const foods = allArchiveFoods();
const idOf = (name) => foods.find((food) => food.name === name).id;
const custom = (name, brand = null) => ({
  id: `custom:${name}`,
  source: 'custom',
  name,
  brand,
  nutrients: carbsAlone(10),
  portions: [],
  isAlcohol: false,
  usLabelCarbs: null,
});

describe.each(Object.entries(readSearchCases()))('the searches of %s', (_, cases) => {
  it.each([
    [1, 90],
    [3, 97],
  ])('have a right food in the first %d for %d in 100', (places, percent) => {
    const missed = cases
      .filter(
        ({ accept, query }) =>
          !search(query)
            .slice(0, places)
            .some(({ id }) => accept.includes(id)),
      )
      .map(({ query }) => query);
    expect(missed.length > (cases.length * (100 - percent)) / 100 ? missed : []).toEqual([]);
  });
});

describe('searching the archive', () => {
  it.each([
    ['BANANAS ', 'Banana, raw'],
    ['juice orange', 'Orange juice, 100%'],
    ['pean but', 'Peanut butter'],
    ['crème brûlée', 'Creme brulee'],
    ['peanutbuttersandwich', 'Peanut butter sandwich'],
    ['garlicnbread', 'Garlic bread'],
    ['water melon', 'Watermelon, raw'],
    ['abnana', 'Banana, raw'],
    ['cantelope', 'Cantaloupe, raw'],
    ['sweat potato', 'Sweet potato'],
    ['jacket potato', 'Potato, baked'],
    ['2 large bananas', 'Banana, raw'],
    ['100g rice', 'Rice, cooked'],
    ['🍌 banana', 'Banana, raw'],
    ['blueberry pancakes', 'Pancakes, fruit'],
  ])('finds for %j: %s', (query, name) => {
    expect(names(query, 1)).toEqual([name]);
  });

  it('shows both meanings of chips and biscuit', () => {
    expect(names('chips', 2)).toEqual(['Potato chips', 'Potato, french fries']);
    expect(names('biscuits', 2)).toEqual(['Biscuit', 'Cookie']);
  });

  it.each(['rice', 'pasta', 'quinoa', 'lentils', 'couscous'])(
    'gives %s cooked unless the query says otherwise',
    (food) => {
      const carbs = (query) => search(query)[0].nutrients.carbs;
      expect(names(food, 1)[0]).toMatch(/cooked/);
      expect(carbs(food)).toBeLessThan(35);
      for (const state of ['dry', 'raw', 'uncooked'])
        expect(carbs(`${state} ${food}`)).toBeGreaterThan(40);
    },
  );

  it('keeps baby food and repeats off the first screen', () => {
    expect(names('apple', 10).filter((name) => /baby/i.test(name))).toEqual([]);
    expect(names('milk', 8).filter((name) => name.startsWith('Milk, whole')).length).toBeLessThan(
      3,
    );
  });

  it.each(['sugar free mints', 'keto bread', 'zzzzqq', '!?'])(
    'finds nothing for %j rather than a food with other carbohydrate',
    (query) => {
      expect(search(query)).toEqual([]);
    },
  );

  it('starts with everyday foods', () => {
    expect(names('  ', 10)).toEqual(expect.arrayContaining(['Banana, raw', 'Bread, white']));
  });

  it('never goes blank while a phrase is being typed', () => {
    for (const phrase of [
      'mac and cheese',
      'tea with milk',
      'corn on the cob',
      'semi skimmed milk',
    ]) {
      const prefixes = [...phrase].map((_, at) => phrase.slice(0, at + 1));
      expect(prefixes.filter((prefix) => search(prefix).length === 0)).toEqual([]);
    }
  });

  it('offers each food of a plate that no row names', () => {
    expect(
      search('sausage and mash')
        .slice(0, 2)
        .map(({ name }) => name),
    ).toEqual(['Sausage', 'Potato, mashed']);
  });

  it('does not take tea with milk for a sweetened latte', () => {
    expect(search('tea with milk')[0].nutrients.carbs).toBeLessThan(1);
  });

  it('finds a food by its full name', () => {
    const sample = foods.filter((_, at) => at % 10 === 0);
    expect(
      sample
        .filter(({ id, name }) => !search(name).some((food) => food.id === id))
        .map(({ name }) => name),
    ).toEqual([]);
  });

  it('has a food for every phrase that the vocabulary leads to', () => {
    const phrases = `${ALSO}${MEANINGS}`
      .split('\n')
      .flatMap((line) => line.split(/[,:] /).slice(1));
    expect(phrases.filter((phrase) => search(phrase).length === 0)).toEqual([]);
  });

  it('takes any text', () => {
    const examples = [
      '(raw',
      '100%',
      '\\',
      '[a-',
      '__proto__',
      'constructor',
      '\ud83c',
      'a '.repeat(5000),
      'chips '.repeat(2000),
      'x'.repeat(10_000),
    ];
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' }), fc.lorem()), (query) => {
        const ids = search(query).map(({ id }) => id);
        expect(ids.length).toBeLessThanOrEqual(50);
        expect(new Set(ids).size).toBe(ids.length);
        expect(filterFoods([{ name: query }], query).length).toBeLessThanOrEqual(1);
      }),
      { examples: examples.map((text) => [text]), numRuns: 400, seed: 5 },
    );
  });
});

describe("the person's own foods", () => {
  it('lifts a favourite or often-logged food to the top', () => {
    const name = 'Bread, wholemeal, average';
    expect(names('bread')).not.toContain(name);
    expect(names('bread', 1, searchWith({ favouriteIds: [idOf(name)] }))).toEqual([name]);
    expect(names('bread', 1, searchWith({ useCounts: { [idOf(name)]: 12 } }))).toEqual([name]);
  });

  it('puts the more often logged first', () => {
    const useCounts = { [idOf('Bread, white')]: 1, [idOf('Bread, rye')]: 200 };
    expect(names('bread', 2, searchWith({ useCounts }))).toEqual(['Bread, rye', 'Bread, white']);
  });

  it('keeps banana bread under the banana', () => {
    const id = idOf('Banana bread, homemade');
    const find = searchWith({
      customFoods: [custom('Banana muffin')],
      favouriteIds: [id],
      useCounts: { [id]: 500 },
    });
    expect(names('banana', 3, find)).toEqual([
      'Banana, raw',
      expect.stringMatching(/^Banana (bread|muffin)/),
      expect.stringMatching(/^Banana (bread|muffin)/),
    ]);
  });

  it('ignores favourites that no longer exist', () => {
    const find = searchWith({ favouriteIds: ['custom:gone'], useCounts: { 'sr:00000': 3 } });
    expect(find('apple')).toEqual(search('apple'));
  });

  it.each([
    ['granola', 'Granola'],
    ['nana', 'Nana’s lasagne'],
    ['nanas lasagna', 'Nana’s lasagne'],
    ['jordans', 'Country crisp'],
    ['БОРЩ', 'Борщ украинский'],
    ['укр', 'Борщ украинский'],
    ['寿司', '鮭の寿司'],
    ['🍕', '🍕'],
    ['food 49', 'Food 49'],
  ])('finds for %j the custom food %s', (query, name) => {
    const customFoods = [
      ...['Granola', 'Nana’s lasagne', 'Борщ украинский', '鮭の寿司', '🍕'].map((text) =>
        custom(text),
      ),
      custom('Country crisp', 'Jordans'),
      ...Array.from({ length: 500 }, (_, at) => custom(`Food ${at}`)),
    ];
    expect(searchWith({ customFoods })(query)[0].id).toBe(`custom:${name}`);
  });

  it('follows a renamed custom food', () => {
    expect(names('zorblax', 1, searchWith({ customFoods: [custom('Zorblax')] }))).toEqual([
      'Zorblax',
    ]);
    expect(names('zorblax', 1, searchWith({ customFoods: [custom('Quux')] }))).toEqual([]);
  });
});

describe('filtering a short list', () => {
  const items = ['Pie, apple', 'Beef, roast', 'Apple, raw', 'Eggplant, cooked', 'Ice cream'].map(
    (name) => ({ name }),
  );

  it.each([
    ['apples', ['Pie, apple', 'Apple, raw']],
    ['appel pie', ['Pie, apple']],
    ['aubergine', ['Eggplant, cooked']],
    ['icecream', ['Ice cream']],
    ['b', ['Beef, roast']],
    ['beer', []],
    ['rice', []],
    [' ', items.map(({ name }) => name)],
  ])('keeps for %j, in order: %j', (query, expected) => {
    expect(filterFoods(items, query).map(({ name }) => name)).toEqual(expected);
  });
});
