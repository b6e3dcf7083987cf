// Every figure that decides when the app groups, asks or warns. No clinician has reviewed them.
// docs/dose-rules.md gives the source of each.

export const SITTING_MINUTES = 30;
export const HELPING_MINUTES = 10;
export const LEAD_MINUTES = 120;

export const DOUBTFUL_RATIO_BELOW = 4;

export const OUTSIZE_ENTRY_CARBS = 99;
export const OUTSIZE_CHILD = { underAge: 12, units: 5 };
export const OUTSIZE_TEENAGER = { underAge: 18, units: 10 };
export const OUTSIZE_ADULT_UNITS = 17;
export const CONFIRMED_MARGIN = 1.25;
export const CONFIRMED_DAYS = 30;
export const FRESH_SLIP_FACTOR = 3;

export const OUTSIZE_RECORD = { factor: 3, extraUnits: 4 };
export const MAX_UNITS_TAKEN = 300;
export const FIRST_LOW_CARBS = 15;
export const ADULT_ESTIMATE_AGE = 19;
