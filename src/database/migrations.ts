const CREATE_INITIAL_SCHEMA = `
CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  firstName TEXT CHECK (length(firstName) <= 40),
  recipientType TEXT CHECK (recipientType IN ('parent', 'spouse', 'child', 'other')),
  disclaimerAcceptedAt TEXT,
  reminderEnabled INTEGER NOT NULL CHECK (reminderEnabled IN (0, 1)),
  reminderTime TEXT NOT NULL CHECK (reminderTime GLOB '[0-2][0-9]:[0-5][0-9]'),
  supportContactName TEXT CHECK (length(supportContactName) <= 40),
  supportContactPhone TEXT CHECK (length(supportContactPhone) <= 40),
  hasCaringEnded INTEGER NOT NULL CHECK (hasCaringEnded IN (0, 1)),
  createdAt TEXT NOT NULL,
  CHECK ((supportContactName IS NULL) = (supportContactPhone IS NULL))
) STRICT;

CREATE TABLE deviceSettings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  isAppLockEnabled INTEGER NOT NULL CHECK (isAppLockEnabled IN (0, 1)),
  hasOfferedReminder INTEGER NOT NULL CHECK (hasOfferedReminder IN (0, 1)),
  lastExportStartedAt TEXT
) STRICT;

CREATE TABLE entitlement (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  status TEXT NOT NULL CHECK (status IN ('none', 'trial', 'active', 'expired')),
  productId TEXT,
  expiresAt TEXT,
  lastVerifiedAt TEXT,
  trialStartedAt TEXT
) STRICT;

CREATE TABLE checkIns (
  localDate TEXT PRIMARY KEY CHECK (localDate IS date(localDate)),
  id TEXT NOT NULL,
  energy INTEGER NOT NULL CHECK (energy BETWEEN 1 AND 5),
  guilt INTEGER NOT NULL CHECK (guilt BETWEEN 1 AND 5),
  support INTEGER NOT NULL CHECK (support BETWEEN 1 AND 5),
  selfCompassion INTEGER NOT NULL CHECK (selfCompassion BETWEEN 1 AND 5),
  sittingWeight INTEGER NOT NULL CHECK (sittingWeight BETWEEN 1 AND 5),
  sittingNote TEXT CHECK (length(sittingNote) <= 500),
  strain INTEGER NOT NULL CHECK (strain BETWEEN 0 AND 100),
  band TEXT NOT NULL CHECK (band IN ('green', 'amber', 'red')),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE checkInDraft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  localDate TEXT NOT NULL,
  stepIndex INTEGER NOT NULL CHECK (stepIndex BETWEEN 0 AND 4),
  isFormOpen INTEGER NOT NULL CHECK (isFormOpen IN (0, 1)),
  energy INTEGER CHECK (energy BETWEEN 1 AND 5),
  guilt INTEGER CHECK (guilt BETWEEN 1 AND 5),
  support INTEGER CHECK (support BETWEEN 1 AND 5),
  selfCompassion INTEGER CHECK (selfCompassion BETWEEN 1 AND 5),
  sittingWeight INTEGER CHECK (sittingWeight BETWEEN 1 AND 5),
  sittingNote TEXT NOT NULL CHECK (length(sittingNote) <= 500),
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE restPermissions (
  localDate TEXT PRIMARY KEY REFERENCES checkIns (localDate) ON DELETE CASCADE,
  id TEXT NOT NULL,
  triggerReason TEXT NOT NULL CHECK (triggerReason IN ('single_day', 'streak', 'trend')),
  response TEXT NOT NULL CHECK (response IN ('pending', 'accepted', 'dismissed')),
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE assessments (
  id TEXT PRIMARY KEY,
  instrumentId TEXT NOT NULL,
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
  answers TEXT NOT NULL CHECK (json_array_length(answers) = 30),
  csScore INTEGER CHECK (csScore BETWEEN 10 AND 50),
  boScore INTEGER CHECK (boScore BETWEEN 10 AND 50),
  stsScore INTEGER CHECK (stsScore BETWEEN 10 AND 50),
  csBand TEXT CHECK (csBand IN ('low', 'moderate', 'high')),
  boBand TEXT CHECK (boBand IN ('low', 'moderate', 'high')),
  stsBand TEXT CHECK (stsBand IN ('low', 'moderate', 'high')),
  startedAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  completedAt TEXT,
  completedLocalDate TEXT CHECK (completedLocalDate IS date(completedLocalDate)),
  CHECK ((status = 'complete') = (
    csScore NOTNULL AND boScore NOTNULL AND stsScore NOTNULL
    AND csBand NOTNULL AND boBand NOTNULL AND stsBand NOTNULL
    AND completedAt NOTNULL AND completedLocalDate NOTNULL
  ))
) STRICT;
CREATE UNIQUE INDEX assessmentsSingleDraft ON assessments (status) WHERE status = 'draft';
CREATE INDEX assessmentsByCompletedAt ON assessments (completedAt, id);
CREATE INDEX assessmentsByCompletedLocalDate ON assessments (completedLocalDate);

CREATE TABLE thoughtRecords (
  id TEXT PRIMARY KEY,
  guiltType TEXT NOT NULL
    CHECK (guiltType IN ('rest', 'patient', 'resentment', 'facility', 'end_wish')),
  status TEXT NOT NULL CHECK (status IN ('draft', 'complete')),
  situation TEXT NOT NULL CHECK (length(situation) <= 1000),
  automaticThought TEXT NOT NULL CHECK (length(automaticThought) <= 1000),
  beliefBefore INTEGER CHECK (beliefBefore BETWEEN 0 AND 100),
  emotions TEXT NOT NULL CHECK (json_array_length(emotions) <= 5),
  evidenceFor TEXT NOT NULL CHECK (length(evidenceFor) <= 2000),
  evidenceAgainst TEXT NOT NULL CHECK (length(evidenceAgainst) <= 2000),
  balancedThought TEXT NOT NULL CHECK (length(balancedThought) <= 2000),
  beliefAfter INTEGER CHECK (beliefAfter BETWEEN 0 AND 100),
  outcomeIntensity INTEGER CHECK (outcomeIntensity BETWEEN 0 AND 100),
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  CHECK (status = 'draft' OR (
    situation <> '' AND automaticThought <> '' AND beliefBefore NOTNULL AND balancedThought <> ''
  ))
) STRICT;
CREATE INDEX thoughtRecordsByCreatedAt ON thoughtRecords (createdAt, id);
CREATE INDEX thoughtRecordsByGuiltType ON thoughtRecords (guiltType, createdAt, id);
CREATE INDEX thoughtRecordsByStatus ON thoughtRecords (status, updatedAt);

CREATE TABLE insightDismissals (
  kind TEXT PRIMARY KEY,
  dismissedLocalDate TEXT NOT NULL
) STRICT;
`;

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_INITIAL_SCHEMA];
