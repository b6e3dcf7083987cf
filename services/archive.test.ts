import { foodSchema, originOf } from '@/domain/food';
import { allArchiveFoods, archiveFood } from '@/services/archive';

const foods = allArchiveFoods();
const namesWhere = (test) => foods.filter(test).map(({ name }) => name);
const portions = foods.flatMap((food) => food.portions);

describe('the bundled archive', () => {
  it('has over 18,000 foods from four tables, 12,000 of them with a portion', () => {
    expect(foods.length).toBeGreaterThan(18_000);
    expect(foods.filter((food) => food.portions.length > 0).length).toBeGreaterThan(12_000);
    expect(new Set(foods.map(({ id }) => originOf(id)))).toEqual(
      new Set(['fndds', 'sr', 'cofid', 'ciqual']),
    );
  });

  it('holds only valid foods, each found by its id', () => {
    expect(namesWhere((food) => !foodSchema.safeParse(food).success)).toEqual([]);
    expect(namesWhere(({ id, name }) => archiveFood(id)?.name !== name)).toEqual([]);
  });

  it('repeats no name and no portion id', () => {
    expect(new Set(foods.map(({ name }) => name.toLowerCase())).size).toBe(foods.length);
    expect(new Set(portions.map(({ id }) => id)).size).toBe(portions.length);
  });

  it.each(['', 'custom:1', 'sr:9040', 'sr:99999', 'constructor:1'])('has no food %j', (id) => {
    expect(archiveFood(id)).toBeNull();
  });

  it.each([
    ['sr:16070', 12.2, 20.1],
    ['sr:09040', 20.2, 22.8],
    ['fndds:63107010', 21, 22.7],
    ['cofid:14-318', 20, null],
    ['cofid:11-1145', 44.4, null],
    ['cofid:17-063', 100, null],
    ['ciqual:13005', 19.7, null],
    ['ciqual:13004', 0, null],
    ['ciqual:30991', 60, null],
  ])('gives %s %d g of available carbohydrate', (id, carbs, usLabelCarbs) => {
    expect(archiveFood(id)).toMatchObject({ nutrients: { carbs }, usLabelCarbs });
  });

  it('has carbohydrate to one decimal, and never less than the sugars', () => {
    expect(
      namesWhere(
        ({ nutrients: { carbs, sugars } }) => Number(carbs.toFixed(1)) !== carbs || sugars > carbs,
      ),
    ).toEqual([]);
  });

  it.each([
    ['fndds:11000000', 'no carbohydrate value'],
    ['cofid:17-749', 'per 100 ml'],
    ['sr:43058', 'sugar-free sweets'],
    ['fndds:91108000', 'stevia powder'],
    ['ciqual:31128', 'polyols'],
    ['sr:19260', 'no-sugar ice cream'],
  ])('leaves out %s (%s)', (id) => {
    expect(archiveFood(id)).toBeNull();
  });

  it('keeps the lower paneer, and dried fruit with its natural polyols', () => {
    expect(foods.filter(({ name }) => /^cheese, paneer$/i.test(name))).toMatchObject([
      { nutrients: { carbs: 0.9 } },
    ]);
    expect(archiveFood('ciqual:13001').name).toBe('Apricot, pitted, dried');
  });

  it('has no shorthand, waste or sweetener in its names', () => {
    const unwanted = /\bNFS\b|\bNS\b|USDA|specified|weighed|^(?!.*[Aa]gave)(\w+ )?[Ss]weetener/;
    expect(namesWhere(({ name }) => unwanted.test(name))).toEqual([]);
  });

  it('has portions that name one unit and weigh something', () => {
    const unwanted = /^$|^\d|yield|specified|guideline|NFS|NLEA|refuse/i;
    expect(portions.filter(({ label }) => unwanted.test(label))).toEqual([]);
    expect(
      portions.filter(({ grams }) => grams > 5000 || Number(grams.toFixed(2)) !== grams),
    ).toEqual([]);
  });

  it.each([
    ['fndds:63107010', /^banana$/],
    ['sr:09040', /^medium/],
    ['fndds:51101000', /^medium or regular slice$/],
    ['sr:18069', /^slice$/],
    ['fndds:11111000', /^cup$/],
    ['fndds:92410310', /^can \(12 fl oz\)$/],
  ])('offers %s by its most ordinary portion', (id, label) => {
    expect(archiveFood(id).portions[0].label).toMatch(label);
  });

  it('flags alcoholic drinks, and not their namesakes', () => {
    expect(
      ['fndds:93101000', 'sr:14003', 'ciqual:5001'].map((id) => archiveFood(id).isAlcohol),
    ).toEqual([true, true, true]);
    const soft = /root beer|vinegar|non-?alcoholic|alcohol-free/i;
    expect(namesWhere(({ isAlcohol, name }) => isAlcohol && soft.test(name))).toEqual([]);
  });
});

describe('loading', () => {
  function freshArchive() {
    const loaded = [];
    jest.resetModules();
    for (const file of ['sr', 'cofid', 'search/postings']) {
      const path = `@/assets/archive/${file}.json`;
      jest.doMock(path, () => {
        loaded.push(file);
        return jest.requireActual(path);
      });
    }
    return { loaded, archive: jest.requireActual('@/services/archive') };
  }

  it('reads nothing at launch, and one table for one food', () => {
    const { archive, loaded } = freshArchive();
    archive.createFoodSearch({ customFoods: [], favouriteIds: [], useCounts: {} });
    expect(loaded).toEqual([]);
    archive.archiveFood('sr:09040');
    expect(loaded).toEqual(['sr']);
  });

  it('lets other work run between the files that it warms', async () => {
    const { archive, loaded } = freshArchive();
    const seen = new Set();
    const timer = setInterval(() => seen.add(loaded.length));
    await archive.warmArchive();
    clearInterval(timer);
    expect(loaded).toHaveLength(3);
    expect([...seen]).toEqual(expect.arrayContaining([1, 2]));
  });
});
