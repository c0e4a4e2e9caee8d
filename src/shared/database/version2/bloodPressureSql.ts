export const BLOOD_PRESSURE_SQL = `
  CREATE TABLE blood_pressure (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    time TEXT NOT NULL,
    systolic INTEGER NOT NULL,
    diastolic INTEGER NOT NULL,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX blood_pressure_by_time ON blood_pressure (pregnancyId, date, time);`;
