/** An added column cannot be both NOT NULL and a foreign key, so the record schemas require `pregnancyId`. */
export const PREGNANCIES_SQL = `
  CREATE TABLE found_photo (fileName TEXT PRIMARY KEY NOT NULL);

  DROP INDEX pregnancy_single_row;
  ALTER TABLE pregnancy ADD COLUMN datingMethod TEXT;
  ALTER TABLE pregnancy ADD COLUMN datingDate TEXT;
  ALTER TABLE pregnancy ADD COLUMN embryoAgeDays INTEGER;
  ALTER TABLE pregnancy ADD COLUMN scanGestDay INTEGER;
  ALTER TABLE pregnancy ADD COLUMN cycleLengthDays INTEGER;
  ALTER TABLE pregnancy ADD COLUMN prePregnancyWeightKg REAL;
  ALTER TABLE pregnancy ADD COLUMN activeBabies TEXT;
  UPDATE pregnancy SET prePregnancyWeightKg = (SELECT value ->> '$' FROM settings WHERE key = 'prePregnancyWeightKg');
  DELETE FROM settings WHERE key = 'prePregnancyWeightKg';


  ALTER TABLE weight_record ADD COLUMN pregnancyId TEXT REFERENCES pregnancy (id) ON DELETE CASCADE;
  ALTER TABLE weight_record ADD COLUMN babyNumber INTEGER;
  UPDATE weight_record SET pregnancyId = (SELECT id FROM pregnancy), babyNumber = iif(subject = 'baby', 1, NULL);
  DROP INDEX weight_record_by_date;
  CREATE INDEX weight_record_by_date ON weight_record (pregnancyId, subject, date, createdAt);


  CREATE TABLE baby (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    babyNumber INTEGER NOT NULL,
    name TEXT,
    birthTime TEXT,
    birthWeightGrams REAL,
    birthLengthCm REAL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  INSERT INTO baby (id, pregnancyId, babyNumber, birthWeightGrams, createdAt, updatedAt)
    SELECT pregnancyId || ':baby1', pregnancyId, 1, value, createdAt, updatedAt FROM weight_record
    WHERE subject = 'baby' AND note = 'Birth weight' AND (SELECT outcome FROM pregnancy) = 'birth'
    ORDER BY createdAt DESC, id DESC LIMIT 1;
  DELETE FROM weight_record WHERE id = (
    SELECT id FROM weight_record
    WHERE subject = 'baby' AND note = 'Birth weight' AND (SELECT outcome FROM pregnancy) = 'birth'
    ORDER BY createdAt DESC, id DESC LIMIT 1
  );`;
