import { buildComic } from '@test-support/library-builder';
import { expect, test } from 'vitest';

import { computeStats } from '../library/stats';
import { buildInventoryReport } from './inventory-report';

test('markup in any field stays text', () => {
  const markup = '<script>';
  const comic = buildComic({
    series: markup,
    issueNumber: markup,
    publisher: markup,
    variant: markup,
    details: { slab: { company: markup, grade: 5, certificate: markup } },
  });
  const html = buildInventoryReport({
    title: markup,
    createdAt: new Date(),
    stats: computeStats([], 'USD'),
    comics: [comic],
    thumbnails: new Map(),
  });

  expect(html).not.toContain(markup);
  expect(html).toContain('&lt;script&gt; #&lt;script&gt;');
});
