const TIMESTAMPS = { createdAt: '2025-06-01T08:00:00.000Z', updatedAt: '2025-06-01T08:00:00.000Z' };

export const PREGNANCY_ID = 'pregnancy';

let idCount = 0;

function createId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

/** Due 2025-10-10, so day 0 is 2025-01-03. */
export function buildPregnancy(overrides = {}) {
  return {
    id: PREGNANCY_ID,
    dueDate: '2025-10-10',
    basis: 'dueDate',
    lmpDate: null,
    endDate: null,
    outcome: null,
    datingMethod: null,
    datingDate: null,
    embryoAgeDays: null,
    scanGestDay: null,
    cycleLengthDays: null,
    prePregnancyWeightKg: null,
    activeBabies: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildDiaryEntry(overrides = {}) {
  return {
    id: createId(),
    pregnancyId: PREGNANCY_ID,
    date: '2025-06-23',
    title: 'A title',
    body: 'A note',
    isExcludedFromBook: 0,
    ...TIMESTAMPS,
    ...overrides,
  };
}

/** `overrides` must hold `entryId`. */
export function buildDiaryPhoto(overrides) {
  const id = createId();
  return {
    id,
    kind: 'other',
    fileName: `${id}.jpg`,
    width: 1600,
    height: 1200,
    order: 0,
    sourceFingerprint: null,
    ...overrides,
  };
}

export function buildWeightRecord(overrides = {}) {
  return {
    id: createId(),
    pregnancyId: PREGNANCY_ID,
    subject: 'mother',
    babyNumber: overrides.subject === 'baby' ? 1 : null,
    date: '2025-06-23',
    value: 60,
    note: '',
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildAppointment(overrides = {}) {
  return {
    id: createId(),
    pregnancyId: PREGNANCY_ID,
    date: '2025-07-04',
    time: null,
    title: 'Midwife',
    note: '',
    askedQuestions: null,
    location: null,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildBaby({ pregnancyId = PREGNANCY_ID, babyNumber = 1, ...overrides } = {}) {
  const emptyFields = { name: null, birthTime: null, birthWeightGrams: null, birthLengthCm: null };
  return {
    id: `${pregnancyId}:baby${babyNumber}`,
    pregnancyId,
    babyNumber,
    ...emptyFields,
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildDraft({
  id = createId(),
  pregnancyId = PREGNANCY_ID,
  updatedAt = TIMESTAMPS.updatedAt,
  ...fields
} = {}) {
  const content = {
    date: '2025-06-23',
    title: '',
    body: 'Unsaved words',
    photos: [],
    baseRevision: null,
    ...fields,
  };
  return { id, pregnancyId, content: JSON.stringify(content), updatedAt };
}
