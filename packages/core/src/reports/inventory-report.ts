import { format } from 'date-fns/format';
import escapeHtml from 'escape-html';

import { formatCount } from '../library/format-count';
import { formatAverageGrade, type Stats } from '../library/stats';
import { formatCoverDate } from '../rules/cover-date';
import { FEATURE_NAMES } from '../rules/features';
import { formatGrade } from '../rules/grade';
import { formatComicName } from '../rules/identity';
import { formatMoney } from '../rules/money';
import { formatValueRange, getMidpoint, getValueRange } from '../rules/value-range';
import type { DoneComic } from '../schemas/comic';
import { getComicRemarks } from './comic-remarks';
import { ESTIMATE_DISCLAIMER, INDEPENDENCE_STATEMENT } from './disclosures';
import { describeOmissions } from './stats-notes';

export interface Inventory {
  title: string;
  createdAt: Date;
  stats: Stats;
  comics: DoneComic[];
  /** Base64 JPEG thumbnails by comic id. */
  thumbnails: ReadonlyMap<string, string>;
}

/** The print engine takes one HTML string, so only the most valuable comics get a thumbnail. */
export const MAX_INVENTORY_THUMBNAIL_COUNT = 500;

const STYLES = `
  @page { margin: 16mm; }
  body { margin: 0; font: 13px/1.45 system-ui, sans-serif; color: #0b0b0d; }
  header { border-left: 8px solid #ffd23f; padding-left: 14px; margin-bottom: 20px; }
  h1 { margin: 0 0 6px; font-size: 28px; line-height: 1.2; }
  p { margin: 0; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  th { text-align: left; font-size: 11px; text-transform: uppercase; color: #60646c; }
  th, td { padding: 7px 12px 7px 0; border-bottom: 1px solid #e0e1e6; vertical-align: top; }
  tr { break-inside: avoid; }
  img { display: block; width: 44px; height: 66px; object-fit: cover; border-radius: 3px; }
  .total { font-size: 17px; }
  .muted { color: #60646c; }
  .remark { color: #7a4b00; }
  .amount { text-align: right; white-space: nowrap; padding-right: 0; }`;

function renderParagraph(text: string, className = ''): string {
  return `<p class="${className}">${escapeHtml(text)}</p>`;
}

function renderCell(heading: string, caption: string): string {
  return `<b>${escapeHtml(heading)}</b>${renderParagraph(caption, 'muted')}`;
}

function renderRow(comic: DoneComic, thumbnail: string | undefined): string {
  const range = getValueRange(comic);
  const facts = [
    comic.publisher,
    formatCoverDate(comic.coverDate),
    comic.variant,
    ...comic.features.map((feature) => FEATURE_NAMES[feature]),
  ];
  const image = thumbnail ? `<img alt="" src="data:image/jpeg;base64,${thumbnail}">` : '';
  const identity = renderCell(formatComicName(comic), facts.filter(Boolean).join(' · '));
  const remarks = renderParagraph(getComicRemarks(comic).join('. '), 'remark');
  const grade = renderCell(formatGrade(comic.grade), comic.conditionLabel);
  const value = renderCell(
    formatMoney(getMidpoint(range), comic.currency),
    formatValueRange(range, comic.currency),
  );
  return `<tr><td>${image}</td><td>${identity}${remarks}</td><td>${grade}</td><td class="amount">${value}</td></tr>`;
}

function renderHeader({ title, createdAt, stats }: Inventory): string {
  const midpoint = formatMoney(stats.totalMidpoint, stats.currency);
  const range = formatValueRange(stats.total, stats.currency);
  const notes = describeOmissions(stats);
  if (stats.doneCount > MAX_INVENTORY_THUMBNAIL_COUNT) {
    notes.push(`Covers are shown for the ${MAX_INVENTORY_THUMBNAIL_COUNT} most valuable comics`);
  }
  return [
    renderParagraph(`Spinetick inventory · ${format(createdAt, 'd MMMM yyyy')}`, 'muted'),
    `<h1>${escapeHtml(title)}</h1>`,
    renderParagraph(`Estimated value ${midpoint} (${range})`, 'total'),
    renderParagraph(
      `${formatCount(stats.comicCount, 'comic')} · average grade ${formatAverageGrade(stats)}`,
    ),
    ...notes.map((note) => renderParagraph(note, 'remark')),
    renderParagraph(`${ESTIMATE_DISCLAIMER} ${INDEPENDENCE_STATEMENT}`, 'muted'),
  ].join('');
}

/** Returns a self-contained HTML document for printing. */
export function buildInventoryReport(inventory: Inventory): string {
  const rows = inventory.comics.map((comic) =>
    renderRow(comic, inventory.thumbnails.get(comic.id)),
  );
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><title>${escapeHtml(inventory.title)}</title><style>${STYLES}</style></head>
<body>
<header>${renderHeader(inventory)}</header>
<table>
<thead><tr><th>Cover</th><th>Comic</th><th>Grade</th><th class="amount">Value</th></tr></thead>
<tbody>${rows.join('\n')}</tbody>
</table>
</body>
</html>`;
}
