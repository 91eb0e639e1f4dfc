import { observable, ObservableHint, type ObservablePrimitive } from '@legendapp/state';

import { addCommitListener, readDatabase, type Topic } from './database';
import type { Sql } from './sql';

/** A read that is repeated after every write to one of its topics. */
export interface LiveQuery<Data> {
  /** Queries with equal keys share one result. */
  key: string;
  topics: Topic[];
  load: (sql: Sql) => Promise<Data>;
}

/** Both fields are undefined during the first load. */
interface QueryResult {
  data?: unknown;
  error?: unknown;
}

export interface QueryEntry {
  query: LiveQuery<unknown>;
  result$: ObservablePrimitive<QueryResult>;
  subscriberCount: number;
  isLoadQueued: boolean;
}

const entriesByKey = new Map<string, QueryEntry>();
const subscribedEntries = new Set<QueryEntry>();

async function loadEntry(entry: QueryEntry): Promise<void> {
  if (entry.isLoadQueued) return;
  entry.isLoadQueued = true;
  try {
    await readDatabase(async (sql) => {
      entry.isLoadQueued = false;
      // Fast scrolling and typing queue loads whose subscribers are already gone.
      if (entry.subscriberCount === 0) return;
      entry.result$.set(ObservableHint.opaque({ data: await entry.query.load(sql) }));
    });
  } catch (error) {
    entry.result$.set(ObservableHint.opaque({ error }));
  }
}

export function getQueryEntry(query: LiveQuery<unknown>): QueryEntry {
  const entry = entriesByKey.get(query.key) ?? {
    query,
    result$: observable(ObservableHint.opaque<QueryResult>({})),
    subscriberCount: 0,
    isLoadQueued: false,
  };
  entriesByKey.set(query.key, entry);
  return entry;
}

/** Keeps `entry` up to date until the returned function is called. */
export function subscribeToEntry(entry: QueryEntry): () => void {
  entry.subscriberCount += 1;
  if (entry.subscriberCount === 1) {
    entriesByKey.set(entry.query.key, entry);
    subscribedEntries.add(entry);
    void loadEntry(entry);
  }

  return () => {
    entry.subscriberCount -= 1;
    if (entry.subscriberCount > 0) return;
    entriesByKey.delete(entry.query.key);
    subscribedEntries.delete(entry);
  };
}

addCommitListener((topics) => {
  const changedTopics = new Set(topics);
  for (const entry of subscribedEntries) {
    const isAffected = entry.query.topics.some((topic) => changedTopics.has(topic));
    if (isAffected || changedTopics.has('all')) void loadEntry(entry);
  }
});
