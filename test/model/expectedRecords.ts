/** What the user was told is saved. Each table maps a key to the fields that must be stored. */
export function createExpectedRecords() {
  return { checkIns: new Map(), thoughtRecords: new Map(), assessments: new Map() };
}

type ExpectedRecords = ReturnType<typeof createExpectedRecords>;

/** An edit is newer than the version that it replaces, whatever the clock shows. */
export function calculateUpdatedAtMs(nowMs: number, previous?: { updatedAtMs: number }) {
  return Math.max(nowMs, (previous?.updatedAtMs ?? 0) + 1);
}

/** The documented import rules, written independently of `planMerge`. */
export function mergeExpectedRecords(local: ExpectedRecords, imported: ExpectedRecords) {
  for (const [localDate, theirs] of imported.checkIns) {
    const ours = local.checkIns.get(localDate) ?? theirs;
    const [newer, older] = theirs.updatedAtMs > ours.updatedAtMs ? [theirs, ours] : [ours, theirs];
    local.checkIns.set(localDate, { ...newer, note: newer.note ?? older.note });
  }
  for (const [id, theirs] of imported.thoughtRecords) {
    const ours = local.thoughtRecords.get(id) ?? theirs;
    const isImportPreferred =
      theirs.status === ours.status
        ? theirs.updatedAtMs > ours.updatedAtMs
        : theirs.status === 'complete';
    local.thoughtRecords.set(id, isImportPreferred ? theirs : ours);
  }
  for (const [id, theirs] of imported.assessments) local.assessments.set(id, theirs);
}

export function copyExpectedRecords(records: ExpectedRecords): ExpectedRecords {
  return {
    checkIns: new Map(records.checkIns),
    thoughtRecords: new Map(records.thoughtRecords),
    assessments: new Map(records.assessments),
  };
}

/** The stored rows in the shape of `ExpectedRecords`. */
export function readStoredRecords(selectRows): ExpectedRecords {
  function readTable(sql, toFields) {
    return new Map(selectRows(sql).map((row) => [row.key, toFields(row)]));
  }
  return {
    checkIns: readTable('SELECT localDate AS key, * FROM checkIns', (row) => ({
      strain: row.strain,
      note: row.sittingNote,
      updatedAtMs: Date.parse(row.updatedAt),
    })),
    thoughtRecords: readTable('SELECT id AS key, * FROM thoughtRecords', (row) => ({
      text: row.balancedThought,
      status: row.status,
      updatedAtMs: Date.parse(row.updatedAt),
    })),
    assessments: readTable('SELECT id AS key, * FROM assessments', (row) => ({
      csScore: row.csScore,
    })),
  };
}
