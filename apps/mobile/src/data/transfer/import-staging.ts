import {
  type Collection,
  formatCount,
  idSchema,
  importedChatMessageSchema,
  importedCollectionSchema,
  importedComicSchema,
  isBase64Jpeg,
  MAX_IMPORT_COMIC_COUNT,
  membershipSchema,
} from '@spinetick/core';
import type { z } from 'zod';

import { serializeComic } from '@/data/comics/comic-rows';
import { insertRows, type JsonRows, type Table, toJsonRows } from '@/data/database/bulk-insert';
import { writeDatabase } from '@/data/database/database';
import { writeDocumentBase64 } from '@/data/files/document-files';

import type { ExportEntry } from './export-reader';
import { InvalidExportError } from './import-errors';

type StagedSection = 'comics' | 'memberships' | 'chatMessages';

/** What an export file holds. */
export interface ImportSummary {
  comicCount: number;
  collectionCount: number;
  messageCount: number;
  photoCount: number;
}

const STAGED_ROWS_TABLE: Table = { name: 'stagedRows', columns: ['section', 'value'] };

export function getStagedRows(section: StagedSection): JsonRows {
  return {
    source: '(SELECT value FROM stagedRows WHERE section = ? ORDER BY rowid)',
    parameters: [section],
  };
}

export function clearStagedRows(): Promise<void> {
  return writeDatabase([], (sql) => sql.execAsync('DELETE FROM stagedRows'));
}

function parseRecord<Record>(schema: z.ZodType<Record>, noun: string, entry: ExportEntry): Record {
  const result = schema.safeParse(entry.value);
  if (result.success) return result.data;
  const field = result.error.issues[0]?.path.join('.') || 'record';
  throw new InvalidExportError(`${noun} ${Number(entry.key) + 1} in it has an invalid “${field}”.`);
}

function addUniqueId(ids: Set<string>, id: string): void {
  if (ids.has(id)) throw new InvalidExportError('It lists the same record twice.');
  ids.add(id);
}

/**
 * Validates the entries of an export file and stores them apart from the library: rows in the
 * `stagedRows` table, and photos under paths that no comic refers to yet.
 */
export class ImportStaging {
  readonly collections: Collection[] = [];
  private readonly comicIds = new Set<string>();
  private readonly collectionIds = new Set<string>();
  private readonly messageIds = new Set<string>();
  private readonly photoIds = new Set<string>();
  private readonly referencedComicIds = new Set<string>();
  private readonly referencedCollectionIds = new Set<string>();

  constructor(private readonly getPhotoPath: (comicId: string) => string) {}

  async addEntries(entries: ExportEntry[]): Promise<void> {
    const rows: { section: StagedSection; value: object }[] = [];
    for (const entry of entries) {
      const { section } = entry;
      if (section === 'comics') rows.push({ section, value: this.parseComic(entry) });
      if (section === 'memberships') rows.push({ section, value: this.parseMembership(entry) });
      if (section === 'chatMessages') rows.push({ section, value: this.parseMessage(entry) });
      if (section === 'collections') this.addCollection(entry);
      if (section === 'photos') await this.addPhoto(entry);
    }
    if (rows.length === 0) return;
    await writeDatabase([], (sql) => insertRows(sql, STAGED_ROWS_TABLE, toJsonRows(rows), 'skip'));
  }

  /** Checks the references between records. Call it after the last entry. */
  finish(): ImportSummary {
    const isConsistent =
      [...this.referencedComicIds, ...this.photoIds].every((id) => this.comicIds.has(id)) &&
      [...this.referencedCollectionIds].every((id) => this.collectionIds.has(id));
    if (!isConsistent) {
      throw new InvalidExportError('It refers to comics or collections that it doesn’t hold.');
    }
    return {
      comicCount: this.comicIds.size,
      collectionCount: this.collectionIds.size,
      messageCount: this.messageIds.size,
      photoCount: this.photoIds.size,
    };
  }

  private parseComic(entry: ExportEntry): object {
    const comic = parseRecord(importedComicSchema, 'Comic', entry);
    addUniqueId(this.comicIds, comic.id);
    if (this.comicIds.size > MAX_IMPORT_COMIC_COUNT) {
      throw new InvalidExportError(
        `It holds over ${formatCount(MAX_IMPORT_COMIC_COUNT, 'comic')}.`,
      );
    }
    // The path comes from the validated id. The file's own photoPath is never used.
    return serializeComic({ ...comic, photoPath: this.getPhotoPath(comic.id) });
  }

  private parseMembership(entry: ExportEntry): object {
    const membership = parseRecord(membershipSchema, 'Membership', entry);
    this.referencedComicIds.add(membership.comicId);
    this.referencedCollectionIds.add(membership.collectionId);
    return membership;
  }

  private parseMessage(entry: ExportEntry): object {
    const message = parseRecord(importedChatMessageSchema, 'Message', entry);
    addUniqueId(this.messageIds, message.id);
    this.referencedComicIds.add(message.comicId);
    return message;
  }

  private addCollection(entry: ExportEntry): void {
    const collection = parseRecord(importedCollectionSchema, 'Collection', entry);
    addUniqueId(this.collectionIds, collection.id);
    this.collections.push(collection);
  }

  private async addPhoto({ key, value }: ExportEntry): Promise<void> {
    const comicId = idSchema.safeParse(key).data;
    if (!comicId || typeof value !== 'string' || !isBase64Jpeg(value)) {
      throw new InvalidExportError('One of its photos is damaged.');
    }
    addUniqueId(this.photoIds, comicId);
    await writeDocumentBase64(this.getPhotoPath(comicId), value);
  }
}
