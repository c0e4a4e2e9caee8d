export const TOOLS_SQL = `
  CREATE TABLE contraction (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    isRunning INTEGER NOT NULL,
    durationSeconds INTEGER,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX contraction_by_time ON contraction (pregnancyId, startedAt);

  CREATE TABLE water_break (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    occurredAt TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE movement_session (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    startedAt TEXT NOT NULL,
    movementCount INTEGER NOT NULL,
    durationSeconds INTEGER,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE bag_item (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    category TEXT NOT NULL,
    suggestionCode TEXT,
    title TEXT,
    isPacked INTEGER NOT NULL,
    isRemoved INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE clinic_contact (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    phoneNumber TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );`;
