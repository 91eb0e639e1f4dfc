import {
  formatComicName,
  formatGrade,
  formatMoney,
  getMidpoint,
  getValueRange,
} from '@spinetick/core';

import type { DoneSummary } from '@/data/library/comic-summaries';

export function formatMidpoint(comic: DoneSummary): string {
  return formatMoney(getMidpoint(getValueRange(comic)), comic.currency);
}

/** Returns the warning that marks a comic in lists, or null when it needs none. */
export function getReviewLabel(comic: DoneSummary): string | null {
  if (comic.isUnconfirmed) return 'Original?';
  return comic.needsReview ? 'Check' : null;
}

/** Returns the accessible name of a comic's card or row. */
export function describeSummary(comic: DoneSummary): string {
  const parts = [
    formatComicName(comic),
    `grade ${formatGrade(comic.grade)}`,
    formatMidpoint(comic),
  ];
  if (comic.isUnconfirmed) return [...parts, 'originality unconfirmed'].join(', ');
  if (comic.isKey) parts.push('key issue');
  if (comic.needsReview) parts.push('needs a look');
  return parts.join(', ');
}
