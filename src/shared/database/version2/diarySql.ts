export const DIARY_SQL = `
  ALTER TABLE diary_entry ADD COLUMN pregnancyId TEXT REFERENCES pregnancy (id) ON DELETE CASCADE;
  UPDATE diary_entry SET pregnancyId = (SELECT id FROM pregnancy);
  DROP INDEX diary_entry_by_date;
  CREATE INDEX diary_entry_by_date ON diary_entry (pregnancyId, date, createdAt);

  ALTER TABLE diary_draft ADD COLUMN pregnancyId TEXT REFERENCES pregnancy (id) ON DELETE CASCADE;
  UPDATE diary_draft SET pregnancyId = (SELECT id FROM pregnancy);`;
