import {
  buildCsvReport,
  buildInventoryReport,
  type DoneComic,
  MAX_INVENTORY_THUMBNAIL_COUNT,
  type Stats,
  UserFacingError,
} from '@spinetick/core';

import { COMIC_ROW_SELECTION, type ComicRow, deserializeComic } from '@/data/comics/comic-rows';
import { readDatabase } from '@/data/database/database';
import { shareFile } from '@/data/files/share-file';
import { printHtml } from '@/data/files/user-files';
import {
  buildSelectionClause,
  type ComicFilter,
  type ComicScope,
  type ComicSelection,
} from '@/data/library/comic-filter';
import { selectStats } from '@/data/library/comic-stats';
import { readThumbnailBase64 } from '@/data/photos/thumbnails';
import { settings$ } from '@/data/stores/settings';
import type { ReportProgress } from '@/lib/task-progress';

function loadReportData(
  filter: ComicFilter,
  sortKey: ComicSelection['sortKey'],
): Promise<{ comics: DoneComic[]; stats: Stats }> {
  const displayCurrency = settings$.currency.peek();
  const { text, parameters } = buildSelectionClause({ filter, sortKey, displayCurrency });
  return readDatabase(async (sql) => {
    const rows = await sql.getAllAsync<ComicRow>(
      `SELECT ${COMIC_ROW_SELECTION} ${text}`,
      parameters,
    );
    const comics = rows.map(deserializeComic).filter((comic) => comic.status === 'done');
    if (comics.length === 0) throw new UserFacingError('There are no priced comics to list yet.');
    return { comics, stats: await selectStats(sql, filter, displayCurrency) };
  });
}

export async function shareCsvReport(
  scope: ComicScope,
  reportProgress: ReportProgress,
): Promise<void> {
  const { comics } = await loadReportData(scope.filter, 'issue');
  reportProgress(1);
  await shareFile(scope.title, 'csv', (write) => write(buildCsvReport(comics)));
}

export async function printInventory(
  scope: ComicScope,
  reportProgress: ReportProgress,
): Promise<void> {
  const { comics, stats } = await loadReportData(scope.filter, 'value');
  const illustratedComics = comics.slice(0, MAX_INVENTORY_THUMBNAIL_COUNT);
  const thumbnails = new Map<string, string>();
  for (const [index, comic] of illustratedComics.entries()) {
    const thumbnail = await readThumbnailBase64(comic.photoPath);
    if (thumbnail) thumbnails.set(comic.id, thumbnail);
    reportProgress((index + 1) / illustratedComics.length);
  }
  const { title } = scope;
  await printHtml(
    buildInventoryReport({ title, createdAt: new Date(), stats, comics, thumbnails }),
  );
}
