/** Step N takes a store from version N to N + 1. A released step is never edited. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL, date TEXT NOT NULL, slot TEXT NOT NULL, time TEXT NOT NULL,
    isLow INTEGER NOT NULL, foodId TEXT, foodNameSnapshot TEXT NOT NULL,
    nutrientsSnapshot TEXT NOT NULL, isAlcohol INTEGER NOT NULL, grams REAL NOT NULL,
    portionId TEXT, portionLabel TEXT, portionCount REAL, ratioUsed REAL NOT NULL, doseId TEXT,
    confirmed TEXT, createdAt REAL NOT NULL, updatedAt REAL NOT NULL
  );
  CREATE INDEX entriesByDate ON entries (date);
  CREATE INDEX entriesByFood ON entries (foodId, isLow, createdAt);
  CREATE INDEX entriesByDose ON entries (doseId) WHERE doseId IS NOT NULL;
  CREATE INDEX confirmedByDate ON entries (date) WHERE confirmed IS NOT NULL;
  CREATE INDEX undatedEntries ON entries (date) WHERE date IS NOT date(date || ' 00:00', '+0 days');

  CREATE TABLE doses (
    id TEXT PRIMARY KEY NOT NULL, date TEXT NOT NULL, slot TEXT NOT NULL, time TEXT NOT NULL,
    units REAL NOT NULL, carbs REAL NOT NULL, createdAt REAL NOT NULL
  );
  CREATE INDEX dosesByDate ON doses (date);
  CREATE INDEX undatedDoses ON doses (date) WHERE date IS NOT date(date || ' 00:00', '+0 days');

  CREATE TABLE ratioChanges (id INTEGER PRIMARY KEY, date TEXT NOT NULL, ratios TEXT NOT NULL);
  CREATE TABLE favourites (id TEXT PRIMARY KEY NOT NULL, addedAt REAL NOT NULL);
  CREATE TABLE meals (
    id TEXT PRIMARY KEY NOT NULL, name TEXT NOT NULL, servings TEXT NOT NULL,
    createdAt REAL NOT NULL
  );
  CREATE TABLE customFoods (
    id TEXT PRIMARY KEY NOT NULL, source TEXT NOT NULL, name TEXT NOT NULL, brand TEXT,
    nutrients TEXT NOT NULL, portions TEXT NOT NULL, isAlcohol INTEGER NOT NULL,
    usLabelCarbs REAL, definition TEXT NOT NULL, createdAt REAL NOT NULL
  );
  CREATE TABLE pendingSettings (key TEXT PRIMARY KEY NOT NULL, text TEXT);
  CREATE TABLE setAside (id TEXT PRIMARY KEY NOT NULL, origin TEXT NOT NULL, text TEXT NOT NULL);

  -- The diary that the last restore replaced, as the text of a backup in several parts.
  CREATE TABLE replacedDiary (
    part INTEGER PRIMARY KEY, replacedAt REAL NOT NULL, cause TEXT NOT NULL, text TEXT NOT NULL
  );

  -- Derived from entries, so that Recent costs the same however long the diary is.
  CREATE TABLE foodUse (foodId TEXT PRIMARY KEY NOT NULL, uses INTEGER NOT NULL, lastAt REAL);
  CREATE INDEX foodUseByTime ON foodUse (lastAt);
  CREATE INDEX foodUseByCount ON foodUse (uses);
  CREATE TRIGGER countUse AFTER INSERT ON entries WHEN new.foodId IS NOT NULL BEGIN
    INSERT INTO foodUse VALUES (new.foodId, 1, new.createdAt)
    ON CONFLICT (foodId) DO UPDATE SET uses = uses + 1, lastAt = max(lastAt, excluded.lastAt);
  END;
  CREATE TRIGGER uncountUse AFTER DELETE ON entries WHEN old.foodId IS NOT NULL BEGIN
    -- Naming both values of isLow lets the index give the latest use without a scan.
    UPDATE foodUse SET uses = uses - 1, lastAt = coalesce(
      (SELECT max(createdAt) FROM entries WHERE foodId = old.foodId AND isLow IN (0, 1)), 0)
    WHERE foodId = old.foodId;
    DELETE FROM foodUse WHERE foodId = old.foodId AND uses = 0;
  END;
  `,
];
