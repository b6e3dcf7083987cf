export const guide = {
  guide: {
    title: 'Carbohydrate guide',
    subtitle: 'How to count what is on your plate.',
    labels: {
      title: 'Reading a label',
      text: 'Use the line for carbohydrate, not “of which sugars”: starch raises glucose too. Check whether the column is per 100 g or per serving, and whether your serving is the packet’s.',
      example:
        'Crackers have 65 g per 100 g and you eat 40 g.\n65 × 40 ÷ 100 = 26 g of carbohydrate.',
    },
    fibre: {
      title: 'US and UK/EU labels',
      text: 'A US label includes fibre in “Total Carbohydrate”. UK and EU labels leave it out already, so never subtract it from those. Carbfolio counts without fibre everywhere. If your ratio was worked out from US totals, tell your care team.',
      example:
        'A US label shows 30 g total carbohydrate with 8 g fibre. That counts as 22 g, which is what a UK or EU label would show.',
    },
    weighing: {
      title: 'Weighing food',
      text: 'Put the plate on the scale and set it to zero before each food. Weigh only what you will eat, without peel, stones or bones. Portions are averages, so weigh the starchy foods when you can.',
      example: 'A banana weighs 180 g with its peel and 115 g without. Log 115 g.',
    },
    cooking: {
      title: 'Dry or cooked',
      text: 'Pasta, rice, oats and pulses take up water as they cook, so the same weight holds far less carbohydrate afterwards. Choose the food whose name matches the way you weighed it.',
      example:
        '200 g of cooked pasta has about 58 g of carbohydrate. Logged as dry it would count about 143 g, more than doubling the dose.',
    },
    polyols: {
      title: 'Sugar-free foods and polyols',
      text: 'Labels count polyols, such as maltitol, sorbitol and erythritol, as carbohydrate, but the body takes up only part of them. Dosing for all of it can cause a low. The archive leaves sugar-free sweets and sweeteners out, so ask your care team how to count them.',
      example:
        'Sugar-free sweets can list 96 g of carbohydrate per 100 g, nearly all of it polyols.',
    },
    formula: {
      title: 'From carbohydrate to units',
      text: 'Your ratio is the grams of carbohydrate that 1 unit covers. Carbfolio adds up the meal, divides by the ratio and rounds once to the nearest half unit. It never adds a correction or subtracts active insulin.',
      example:
        'A meal has 52 g of carbohydrate and 1 unit covers 12 g.\n52 ÷ 12 = 4.33, which is then rounded.',
    },
  },
} as const;
