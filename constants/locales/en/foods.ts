export const foods = {
  search: {
    title: 'Add food',
    carbsOnly: 'Carbs only',
    clear: 'Clear search',
    create: 'Create custom food',
    createThis: 'Create this food',
    empty: {
      recent: 'Foods that you log appear here. Search above to find your first.',
      favourites: 'Tap the star on a food’s card to keep it here.',
    },
    field: 'Search foods',
    fromAll: 'From all foods',
    lists: 'Food lists',
    none: 'No food found',
    noneHint: 'Try fewer or simpler words, or use Carbs only to log it from its label.',
    tabs: { recent: 'Recent', favourites: 'Favourites', all: 'All' },
  },
  plate: {
    title: 'Ticked foods',
    add_one: 'Add 1 food',
    add_other: 'Add {{count}} foods',
    join: 'Put with the ticked foods',
    remove: 'Remove {{name}}',
    review: 'Change',
    tick: 'Tick {{name}}',
  },
  food: {
    title: 'Food',
    basis:
      'Carbohydrate is available carbohydrate by weight, without fibre, as on UK and EU labels.',
    carbsPer100: '{{grams}} carbs per 100 g',
    edit: 'Edit this food',
    missing: 'This food no longer exists. Go back and choose another.',
    per100: 'Per 100 g',
    perServing: 'Per serving',
    source: 'Source: {{name}}',
    star: 'Add to favourites',
    unstar: 'Remove from favourites',
    usLabel: 'A US label would show {{grams}} per 100 g, because it counts the fibre too.',
  },
  amount: {
    ask: 'Enter the weight in grams.',
    count: 'Number of portions',
    grams: 'Quantity',
    mode: 'Measure by',
    modes: { grams: 'Grams', portions: 'Portions' },
    portion: 'Portion',
    weighs: 'That is {{grams}}.',
  },
  origins: {
    fndds: {
      name: 'USDA FNDDS',
      credit:
        'U.S. Department of Agriculture, Agricultural Research Service. 2024. USDA Food and Nutrient Database for Dietary Studies 2021-2023. Public domain.',
    },
    sr: {
      name: 'USDA SR Legacy',
      credit:
        'US Department of Agriculture, Agricultural Research Service, Nutrient Data Laboratory. USDA National Nutrient Database for Standard Reference, Legacy. Version Current: April 2018. Public domain.',
    },
    cofid: {
      name: 'UK CoFID',
      credit:
        "Contains public sector information licensed under the Open Government Licence v3.0. Source: McCance and Widdowson's The Composition of Foods Integrated Dataset 2021, Public Health England.",
    },
    ciqual: {
      name: 'ANSES Ciqual',
      credit:
        'Anses. 2025. Table de composition nutritionnelle des aliments Ciqual. Updated 19 November 2025. https://doi.org/10.57745/RDMHWY. Licence Ouverte / Etalab 2.0.',
    },
    custom: { name: 'Your own food' },
  },
} as const;
