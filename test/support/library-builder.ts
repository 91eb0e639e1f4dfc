import { randomUUID } from 'node:crypto';

import {
  type Analysis,
  type AnalysisDetails,
  type ChatMessage,
  type Collection,
  type Comic,
  completeComic,
  createPendingComic,
  type DoneComic,
  normalizeAppraisal,
} from '@spinetick/core';

export type AnalysisOverrides = Partial<Omit<Analysis, 'details'>> & {
  details?: Partial<AnalysisDetails>;
};

export interface LibraryContent {
  comics: Comic[];
  /** Member comics by collection name. */
  collections?: Record<string, Comic[]>;
  chatMessages?: ChatMessage[];
  /** Base64 JPEGs by comic id. */
  photos?: Record<string, string>;
}

const DEFAULT_DETAILS: AnalysisDetails = {
  originality: 'no_reprint_signs',
  ifOriginal: null,
  gradeLow: 4,
  gradeHigh: 6,
  barcode: null,
  checks: [],
  defects: [],
  slab: null,
  keyNote: null,
  valueNotes: '',
  alternatives: [],
  photoProblems: [],
  rotation: 0,
  seriesYear: null,
};

let timestampCount = 0;

/** Each call returns a later timestamp than the one before. */
export function createTimestamp(): string {
  timestampCount += 1;
  return new Date(Date.UTC(2026, 11, 1, 12, 0, timestampCount)).toISOString();
}

export function buildAnalysis({ details, ...overrides }: AnalysisOverrides = {}): Analysis {
  return normalizeAppraisal({
    series: 'Harbor Patrol',
    title: null,
    issueNumber: '12',
    publisher: 'Lighthouse Comics',
    coverDate: '1964-01',
    variant: null,
    features: [],
    characters: [],
    confidence: 0.95,
    grade: 5,
    gradeNotes: 'Even wear.',
    valueLow: 100,
    valueHigh: 300,
    currency: 'USD',
    details: { ...DEFAULT_DETAILS, ...details },
    ...overrides,
  });
}

export function buildPendingComic() {
  const id = randomUUID();
  return createPendingComic({ id, createdAt: createTimestamp(), photoPath: `photos/${id}.jpg` });
}

export function buildComic(overrides: AnalysisOverrides = {}): DoneComic {
  return completeComic(buildPendingComic(), buildAnalysis(overrides), createTimestamp());
}

/** A comic that is valued as a reprint, at 3–15, until the user confirms it at 2,000–6,000. */
export function buildUnconfirmedComic(overrides: AnalysisOverrides = {}): DoneComic {
  return buildComic({
    grade: 9,
    valueLow: 3,
    valueHigh: 15,
    features: ['key_issue'],
    details: { originality: 'unconfirmed', ifOriginal: { low: 2000, high: 6000 } },
    ...overrides,
  });
}

export function buildMessage(comic: Comic, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: randomUUID(),
    comicId: comic.id,
    role: 'user',
    text: 'Why this grade?',
    createdAt: createTimestamp(),
    state: 'sent',
    ...overrides,
  };
}

/** Returns the content of an export file. */
export function buildExport({
  comics,
  collections = {},
  chatMessages = [],
  photos = {},
}: LibraryContent) {
  const collectionRecords = Object.keys(collections).map((name): Collection => ({
    id: randomUUID(),
    name,
    createdAt: createTimestamp(),
    sortKey: 'value',
    offerPercent: null,
  }));
  const memberships = collectionRecords.flatMap(({ id, name }) =>
    collections[name].map((comic) => ({
      collectionId: id,
      comicId: comic.id,
      addedAt: createTimestamp(),
    })),
  );
  return {
    formatVersion: 1,
    exportedAt: createTimestamp(),
    comics,
    collections: collectionRecords,
    memberships,
    chatMessages,
    photos,
  };
}
