export const SLOT_ICONS = {
  breakfast: 'free-breakfast',
  lunch: 'lunch-dining',
  dinner: 'dinner-dining',
  snack: 'cookie',
} as const;

export const LOW_ICON = 'bolt';
