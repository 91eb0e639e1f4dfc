import { observable } from '@legendapp/state';
import { router } from 'expo-router';

import type { ComicScope } from '@/data/library/comic-filter';

/** The comics that the breakdown covers. It is not in the URL, which would expose search terms. */
export const breakdownScope$ = observable<ComicScope>({ title: 'Library', filter: {} });

export function openBreakdown(scope: ComicScope): void {
  breakdownScope$.set(scope);
  router.push('/stats');
}
