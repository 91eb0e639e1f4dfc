import { type Comic, formatComicName } from '@spinetick/core';

import { selectComic } from '@/data/comics/comic-repository';
import { writeDatabase } from '@/data/database/database';
import type { LiveQuery } from '@/data/database/live-query';

/** A scan in which the backend found no comic cover. Its comic and photo are gone. */
export interface RejectedScan {
  id: string;
  status: 'rejected';
  shotNumber: number | null;
  hint: string | null;
  /** The identity of the comic that was scanned just before, once that one is done. */
  series: string | null;
  issueNumber: string | null;
}

const SELECT_REJECTED_SCANS = `
  SELECT scan.id, 'rejected' AS status, scan.shotNumber, hint, series, issueNumber
  FROM rejectedScans AS scan LEFT JOIN comics ON comics.id =
    (SELECT id FROM comics WHERE createdAt <= scan.createdAt ORDER BY createdAt DESC LIMIT 1)`;

export function queryRejectedScans(): LiveQuery<RejectedScan[]> {
  return {
    key: 'rejectedScans',
    topics: ['rejectedScans', 'comics'],
    load: (sql) => sql.getAllAsync(`${SELECT_REJECTED_SCANS} ORDER BY scan.createdAt`, []),
  };
}

/** Loads what became of the scan `comicId`: a comic, a rejection, or null after a deletion. */
export function queryScanOutcome(comicId: string): LiveQuery<Comic | RejectedScan | null> {
  return {
    key: `scanOutcome:${comicId}`,
    topics: [`comic:${comicId}`],
    load: async (sql) =>
      (await selectComic(sql, comicId)) ??
      sql.getFirstAsync(`${SELECT_REJECTED_SCANS} WHERE scan.id = ?`, [comicId]),
  };
}

export async function dismissRejectedScans(scanIds: string[]): Promise<void> {
  await writeDatabase(['rejectedScans'], (sql) =>
    sql.runAsync('DELETE FROM rejectedScans WHERE id IN (SELECT value FROM json_each(?))', [
      JSON.stringify(scanIds),
    ]),
  );
}

/** Returns text such as "shot 41, after Iron Man #109". */
export function describeRejectedScan({ shotNumber, series, issueNumber }: RejectedScan): string {
  const shot = shotNumber === null ? 'a photo' : `shot ${shotNumber}`;
  if (series === null || issueNumber === null) return shot;
  return `${shot}, after ${formatComicName({ series, issueNumber })}`;
}
