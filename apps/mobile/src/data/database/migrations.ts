/**
 * The migration at index N moves the schema from version N to N + 1. A released migration is never
 * edited; append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  -- One narrow row per comic, with what lists display, filter and sort on. Every column after
  -- shotNumber is null until the comic is done. Amounts are in minor units.
  CREATE TABLE comics (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    photoPath TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('pending', 'analyzing', 'done', 'failed')),
    errorMessage TEXT,
    shotNumber INTEGER,
    series TEXT,
    issueNumber TEXT,
    publisher TEXT,
    era TEXT,
    grade REAL,
    valueLow INTEGER,
    valueHigh INTEGER,
    currency TEXT,
    isKey INTEGER,
    isUnconfirmed INTEGER,
    needsReview INTEGER,
    originalGain INTEGER,
    coverYear INTEGER,
    seriesKey TEXT,
    seriesYear INTEGER,
    issueKey TEXT,
    issueRank REAL,
    publisherKey TEXT,
    nameWords TEXT,
    searchText TEXT
  ) STRICT;
  CREATE INDEX comicsByCreatedAt ON comics (createdAt);
  CREATE INDEX comicsByStatus ON comics (status, createdAt);
  CREATE INDEX comicsBySeries ON comics (seriesKey, seriesYear);
  CREATE INDEX comicsByPublisher ON comics (publisherKey);

  -- Covers the stats of the library and of a search, already in the order of their groups.
  CREATE INDEX comicsForStats ON comics (
    currency, status, grade, valueLow, valueHigh, isUnconfirmed, originalGain, issueKey, searchText
  );

  -- The remaining fields of a done comic as JSON. They load only for an open comic.
  CREATE TABLE comicDocuments (
    id TEXT PRIMARY KEY REFERENCES comics ON DELETE CASCADE,
    document TEXT NOT NULL
  ) STRICT;

  CREATE TABLE collections (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    createdAt TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    offerPercent INTEGER
  ) STRICT;

  CREATE TABLE memberships (
    collectionId TEXT NOT NULL REFERENCES collections ON DELETE CASCADE,
    comicId TEXT NOT NULL REFERENCES comics ON DELETE CASCADE,
    addedAt TEXT NOT NULL,
    PRIMARY KEY (collectionId, comicId)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX membershipsByComic ON memberships (comicId);

  CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    comicId TEXT NOT NULL REFERENCES comics ON DELETE CASCADE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    state TEXT NOT NULL,
    errorMessage TEXT
  ) STRICT;
  CREATE INDEX chatMessagesByComic ON chatMessages (comicId, createdAt);
  CREATE INDEX sendingChatMessages ON chatMessages (state) WHERE state = 'sending';

  CREATE TABLE scanUsage (freeScansUsed INTEGER NOT NULL) STRICT;
  INSERT INTO scanUsage VALUES (0);

  CREATE TABLE questionUsage (
    comicId TEXT PRIMARY KEY REFERENCES comics ON DELETE CASCADE,
    questionsUsed INTEGER NOT NULL
  ) STRICT;

  -- Scans that showed no comic cover, kept until the user dismisses the notice.
  CREATE TABLE rejectedScans (
    id TEXT PRIMARY KEY,
    createdAt TEXT NOT NULL,
    shotNumber INTEGER,
    hint TEXT
  ) STRICT;

  -- Validated rows of an import in progress, as JSON.
  CREATE TABLE stagedRows (section TEXT NOT NULL, value TEXT NOT NULL) STRICT;
  CREATE INDEX stagedRowsBySection ON stagedRows (section);
  `,
];
