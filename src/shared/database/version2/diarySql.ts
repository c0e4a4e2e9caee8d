export const DIARY_SQL = `
  ALTER TABLE diary_entry ADD COLUMN pregnancyId TEXT REFERENCES pregnancy (id) ON DELETE CASCADE;
  UPDATE diary_entry SET pregnancyId = (SELECT id FROM pregnancy);
  ALTER TABLE diary_entry ADD COLUMN isExcludedFromBook INTEGER NOT NULL DEFAULT 0;
  DROP INDEX diary_entry_by_date;
  CREATE INDEX diary_entry_by_date ON diary_entry (pregnancyId, date, createdAt);

  ALTER TABLE diary_photo ADD COLUMN sourceFingerprint TEXT;

  ALTER TABLE diary_draft ADD COLUMN pregnancyId TEXT REFERENCES pregnancy (id) ON DELETE CASCADE;
  UPDATE diary_draft SET pregnancyId = (SELECT id FROM pregnancy);`;
