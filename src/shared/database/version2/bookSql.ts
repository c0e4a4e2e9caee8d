export const BOOK_SQL = `
  CREATE TABLE book_design (
    id TEXT PRIMARY KEY NOT NULL,
    pregnancyId TEXT NOT NULL REFERENCES pregnancy (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    dedication TEXT NOT NULL,
    coverPhotoId TEXT,
    isCoverPhotoExcluded INTEGER NOT NULL,
    areDrawingsExcluded INTEGER,
    isBellySequenceExcluded INTEGER NOT NULL,
    isBirthPageExcluded INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );`;
