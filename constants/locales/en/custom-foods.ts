export const customFoods = {
  label: {
    bases: { per100: 'Per 100 g', serving: 'Per serving' },
    basis: 'Figures are',
    carbs: {
      eu: { per100: 'Carbohydrate per 100 g', serving: 'Carbohydrate per serving' },
      us: { per100: 'Total carbohydrate per 100 g', serving: 'Total carbohydrate per serving' },
    },
    counts: {
      per100: 'Counts as {{grams}} carbs per 100 g',
      serving: 'Counts as {{grams}} carbs per serving',
    },
    fibre: { per100: 'Dietary fibre per 100 g', serving: 'Dietary fibre per serving' },
    fibreHint: 'Enter 0 if the label shows none.',
    others: { per100: 'Other nutrients per 100 g', serving: 'Other nutrients per serving' },
    othersHint: 'Optional. One left empty shows as “–”.',
    salt: 'Salt',
    saltAs: 'The label gives',
    servingGrams: 'Serving weight',
    servingWord: 'serving',
    style: 'Type of label',
    styleHints: {
      eu: 'Says “Carbohydrate”, with any fibre listed apart.',
      us: 'Says “Total Carbohydrate”, fibre included. Canadian labels count the same way.',
    },
    styles: { eu: 'UK / EU', us: 'US' },
    subtraction: '{{total}} total − {{fibre}} fibre',
  },
  carbsOnly: {
    title: 'Carbs only',
    carbsHint: 'The carbohydrate in all of it, not the weight of the food.',
    eaten: { grams: 'Weight eaten', servings: 'Servings eaten' },
    measures: { grams: 'Grams', servings: 'Servings' },
    name: 'Name (optional)',
    source: 'What you know',
    sources: { known: 'Grams of carbs', label: 'From a label' },
  },
  ownFood: {
    alcohol: 'Alcoholic drink',
    alcoholHint: 'A meal with it also shows the units for the food alone.',
    brand: 'Brand (optional)',
    deleteText:
      '{{name}} will no longer be offered. Entries already in your diary stay as they are.',
    editing: 'Entries already in your diary will not change.',
    name: 'Name',
    label: {
      delete: 'Delete this food',
      deleteTitle: 'Delete this food?',
      edit: 'Edit food',
      create: 'Custom food',
    },
    recipe: {
      delete: 'Delete this recipe',
      deleteTitle: 'Delete this recipe?',
      edit: 'Edit recipe',
      create: 'Recipe',
    },
    toRecipe: 'Make a recipe',
  },
  portions: {
    title: 'Portions',
    add: 'Add a portion',
    example: 'e.g. slice',
    grams: 'Weight',
    gramsOf: 'Weight of portion {{number}}',
    hint: 'Optional. Name an amount that you often eat, to log it without weighing.',
    name: 'Portion {{number}}',
    remove: 'Remove portion {{number}}',
  },
  recipe: {
    add: 'Add ingredient',
    cookedGrams: 'Cooked weight',
    cookedHint: 'The whole dish, without the pot.',
    ingredients: 'Ingredients',
    ingredientsHint: 'Choose each food as it was when you measured it, such as dry or cooked.',
    lacking: 'Not known for every ingredient, so shown as “–”: {{nutrients}}.',
    put: 'Put in recipe',
    rawGrams: '{{grams}} in all',
    remove: 'Remove from recipe',
    servings: 'Number of servings',
    unweighed: 'Without a cooked weight, this recipe is logged in servings and not in grams.',
    yield: 'How much it makes',
    yieldHint: 'Enter either one, or both.',
  },
  myFoods: {
    title: 'My foods',
    count_one: '1 food',
    count_other: '{{count}} foods',
    empty: 'Add a food from its label, or a dish from its ingredients. Search finds it at once.',
    emptyTitle: 'No foods of your own yet',
    newFood: 'New food',
    newRecipe: 'New recipe',
    noneHint: 'Try fewer or simpler words.',
    perServing: '{{grams}} carbs per serving',
    unreadable_one:
      '1 of your foods could not be read and is not listed. Its entries are unchanged.',
    unreadable_other:
      '{{count}} of your foods could not be read and are not listed. Their entries are unchanged.',
  },
} as const;

export const customFoodProblems = {
  dishTooLight:
    'The ingredients hold {{total}} g of carbohydrate, protein and fat, so the dish cannot weigh less. Enter its whole weight in grams.',
  fibreMissing: 'Enter the fibre, or 0 if there is none. It is taken off the total.',
  fibreOverCarbs:
    'On a US label, fibre is part of the total and cannot be more. Check both figures, or choose UK / EU.',
  heavierThanFood:
    'That is more than {{weight}} g of food can hold. Check the figure and its unit.',
  macrosOver100:
    'Carbohydrate, protein and fat come to {{total}} g, and 100 g of food holds at most 100 g. Check them. If the label’s rounding is the cause, lower the fat or protein.',
  macrosOverServing:
    'Carbohydrate, protein and fat come to {{total}} g, more than this serving weighs. Check the figures. If the label’s rounding is the cause, enter {{total}} here.',
  noIngredients: 'Add at least one ingredient.',
  noYield: 'Enter the cooked weight or the number of servings.',
  partsOverCarbs:
    'Sugars and fibre come to more than the total carbohydrate. Check the figures, or choose UK / EU.',
  satFatOverFat: 'Saturated fat is part of the fat and cannot be more. Check both figures.',
  servingTooHeavy: 'One serving would weigh over {{max}} g. Enter more servings.',
  sugarsOverCarbs: 'Sugars are part of the carbohydrate and cannot be more. Check both figures.',
  tooMuchEnergy: 'That is too much for {{weight}} g of food. Enter kcal, not kJ.',
} as const;
