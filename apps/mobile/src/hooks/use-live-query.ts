import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { getQueryEntry, type LiveQuery, subscribeToEntry } from '@/data/database/live-query';

/**
 * Returns the current result of `query`, or undefined while it first loads or when it is null. A
 * failed read is thrown to the error boundary.
 */
export function useLiveQuery<Data>(query: LiveQuery<Data> | null): Data | undefined {
  const entry = query && getQueryEntry(query);
  const result = useValue(() => entry?.result$.get());
  useEffect(() => (entry ? subscribeToEntry(entry) : undefined), [entry]);

  if (result?.error) throw result.error;
  return result?.data as Data | undefined;
}

/** Like `useLiveQuery`, but returns the previous query's result until the new one has loaded. */
export function useRetainedLiveQuery<Data>(query: LiveQuery<Data> | null): Data | undefined {
  const data = useLiveQuery(query);
  const [retainedData, setRetainedData] = useState(data);
  if (data !== undefined && data !== retainedData) setRetainedData(data);
  return data ?? retainedData;
}
