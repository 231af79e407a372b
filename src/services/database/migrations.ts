/**
 * Entry N upgrades `user_version` N to N + 1. Never edit a released entry; append a new one.
 * Times are milliseconds since the Unix epoch. File paths are relative to the documents directory.
 */
export const MIGRATIONS: string[] = [
  `
  CREATE TABLE ModulePack (
    id TEXT PRIMARY KEY CHECK (id IN ('R', 'S', 'L')),
    version INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('notInstalled', 'ready', 'failed', 'locked')),
    downloadedAt INTEGER,
    sizeBytes INTEGER NOT NULL,
    directory TEXT,
    promptsJson TEXT
  ) STRICT;

  CREATE TABLE Stimulus (
    id TEXT NOT NULL,
    moduleId TEXT NOT NULL REFERENCES ModulePack ON DELETE CASCADE,
    level TEXT NOT NULL,
    position TEXT NOT NULL,
    syllables INTEGER,
    text TEXT NOT NULL,
    imagePath TEXT NOT NULL,
    audioPath TEXT NOT NULL,
    contextVowel TEXT,
    isErrorVariant INTEGER NOT NULL,
    "order" INTEGER NOT NULL,
    targetStartIndex INTEGER NOT NULL,
    targetEndIndex INTEGER NOT NULL,
    ageGroup TEXT,
    pairId TEXT,
    PRIMARY KEY (moduleId, id)
  ) STRICT;
  CREATE INDEX StimulusByLevel ON Stimulus (moduleId, level, "order");

  CREATE TABLE Student (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (name <> ''),
    searchName TEXT NOT NULL,
    isSelf INTEGER NOT NULL CHECK (isSelf IN (0, 1)),
    ageGroup TEXT NOT NULL CHECK (ageGroup IN ('child', 'adult')),
    activeModuleId TEXT NOT NULL CHECK (activeModuleId IN ('R', 'S', 'L')),
    notes TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    CHECK (isSelf = 0 OR ageGroup = 'adult')
  ) STRICT;
  CREATE INDEX StudentByName ON Student (searchName);
  CREATE UNIQUE INDEX SingleSelfProfile ON Student (isSelf) WHERE isSelf = 1;

  CREATE TABLE LevelStatus (
    studentId TEXT NOT NULL REFERENCES Student ON DELETE CASCADE,
    moduleId TEXT NOT NULL,
    level TEXT NOT NULL,
    position TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('locked', 'active', 'mastered', 'skipped')),
    updatedAt INTEGER NOT NULL,
    PRIMARY KEY (studentId, moduleId, level, position)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE LevelChange (
    studentId TEXT NOT NULL REFERENCES Student ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    moduleId TEXT NOT NULL CHECK (moduleId IN ('R', 'S', 'L')),
    level TEXT NOT NULL,
    position TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    PRIMARY KEY (studentId, sequence),
    CHECK (
      level IN ('bombard', 'discrim', 'isolation', 'phrase', 'sentence') AND position = 'none'
      OR level = 'word' AND position IN ('initial', 'medial', 'final')
    )
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Session (
    id TEXT PRIMARY KEY,
    studentId TEXT NOT NULL REFERENCES Student ON DELETE CASCADE,
    sequence INTEGER NOT NULL,
    moduleId TEXT NOT NULL CHECK (moduleId IN ('R', 'S', 'L')),
    level TEXT NOT NULL,
    position TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    plannedMinutes INTEGER NOT NULL CHECK (plannedMinutes BETWEEN 5 AND 10),
    activeMs INTEGER NOT NULL CHECK (activeMs >= 0),
    correctCount INTEGER NOT NULL CHECK (correctCount >= 0),
    incorrectCount INTEGER NOT NULL CHECK (incorrectCount >= 0),
    approxCount INTEGER NOT NULL CHECK (approxCount >= 0),
    heardCount INTEGER NOT NULL CHECK (heardCount >= 0),
    accuracy REAL,
    thresholdPercent INTEGER NOT NULL CHECK (thresholdPercent BETWEEN 50 AND 100),
    isSelfScored INTEGER NOT NULL CHECK (isSelfScored IN (0, 1)),
    UNIQUE (studentId, sequence),
    CHECK (
      level IN ('bombard', 'discrim', 'isolation', 'phrase', 'sentence') AND position = 'none'
      OR level = 'word' AND position IN ('initial', 'medial', 'final')
    )
  ) STRICT;
  CREATE INDEX SessionByStartTime ON Session (startedAt);

  CREATE TABLE Recording (
    id TEXT PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES Session ON DELETE CASCADE,
    filePath TEXT NOT NULL,
    durationMs INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX RecordingBySession ON Recording (sessionId);

  -- recordingId has no foreign key: each deleted Recording would scan this table for children.
  CREATE TABLE TrialResponse (
    sessionId TEXT NOT NULL REFERENCES Session ON DELETE CASCADE,
    trialIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    stimulusId TEXT NOT NULL,
    text TEXT NOT NULL,
    targetWord TEXT NOT NULL,
    contextVowel TEXT,
    score TEXT NOT NULL CHECK (score IN ('correct', 'incorrect', 'approx', 'heard')),
    responseMs INTEGER NOT NULL,
    recordingId TEXT,
    PRIMARY KEY (sessionId, trialIndex)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE Draft (
    sessionId TEXT PRIMARY KEY,
    studentId TEXT NOT NULL REFERENCES Student ON DELETE CASCADE,
    stateJson TEXT NOT NULL
  ) STRICT;

  CREATE TABLE ErrorLogEntry (
    id INTEGER PRIMARY KEY,
    createdAt INTEGER NOT NULL,
    category TEXT NOT NULL,
    message TEXT NOT NULL,
    stimulusId TEXT
  ) STRICT;

  -- AsyncStorage cannot join a transaction, so a value that must commit with one waits here.
  CREATE TABLE PendingStoreState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    settingsJson TEXT NOT NULL,
    resumePositionsJson TEXT NOT NULL
  ) STRICT;
  `,
];
