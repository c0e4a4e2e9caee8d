export const CALENDAR_SQL = `
  ALTER TABLE clinic_appointment ADD COLUMN pregnancyId TEXT REFERENCES pregnancy (id) ON DELETE CASCADE;
  UPDATE clinic_appointment SET pregnancyId = (SELECT id FROM pregnancy);
  ALTER TABLE clinic_appointment ADD COLUMN askedQuestions TEXT;
  ALTER TABLE clinic_appointment ADD COLUMN location TEXT;

  CREATE TABLE saved_date (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    title TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );`;
