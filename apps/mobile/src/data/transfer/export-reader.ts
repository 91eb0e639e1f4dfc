import {
  EXPORT_FORMAT_VERSION,
  EXPORT_RECORD_SECTIONS,
  MAX_IMPORT_PHOTO_MEGABYTES,
} from '@spinetick/core';
import { JSONParser } from '@streamparser/json';

import type { InputFile } from '@/data/files/file-types';
import type { ReportProgress } from '@/lib/task-progress';

import { InvalidExportError, NewerExportError } from './import-errors';

/** One element of a top-level array, or one entry of `photos`. */
export interface ExportEntry {
  section: string;
  key: string | number;
  value: unknown;
}

/** Base64 takes 4 characters per 3 bytes. */
const MAX_ENTRY_BYTES = (MAX_IMPORT_PHOTO_MEGABYTES * 1024 * 1024 * 4) / 3;

/** Splits JSON chunks into entries, and keeps only the outline of the document in memory. */
class EntryParser {
  /** The top-level values, with the contents of each array and object removed. */
  readonly outline = new Map<unknown, unknown>();
  private readonly parser = new JSONParser({ paths: ['$.*', '$.*.*'] });
  private entries: ExportEntry[] = [];
  private unfinishedByteCount = 0;

  constructor() {
    this.parser.onValue = ({ value, key, parent, stack }) => {
      const section = stack[1]?.key;
      if (section === undefined || key === undefined || !parent) {
        this.outline.set(key, value);
        return;
      }
      this.entries.push({ section: String(section), key, value });
      Reflect.deleteProperty(parent, key);
    };
  }

  get isEnded(): boolean {
    return this.parser.isEnded;
  }

  /** Returns the entries that end inside `chunk`. */
  parseChunk(chunk: Uint8Array): ExportEntry[] {
    this.entries = [];
    try {
      this.parser.write(chunk);
    } catch (error) {
      throw new InvalidExportError('It is damaged, or another kind of file.', { cause: error });
    }

    this.unfinishedByteCount =
      this.entries.length > 0 ? 0 : this.unfinishedByteCount + chunk.length;
    if (this.unfinishedByteCount > MAX_ENTRY_BYTES) {
      throw new InvalidExportError(
        `It holds a photo or record over ${MAX_IMPORT_PHOTO_MEGABYTES} MB.`,
      );
    }
    return this.entries;
  }
}

function validateFormatVersion(formatVersion: unknown): void {
  if (formatVersion === EXPORT_FORMAT_VERSION) return;
  if (Number.isInteger(formatVersion) && Number(formatVersion) > EXPORT_FORMAT_VERSION) {
    throw new NewerExportError();
  }
  throw new InvalidExportError('It wasn’t made by Spinetick.');
}

function validateOutline({ outline, isEnded }: EntryParser): void {
  if (!isEnded) throw new InvalidExportError('It is empty or cut off. Copy it over again.');
  validateFormatVersion(outline.get('formatVersion'));

  const photos = outline.get('photos');
  const hasPhotos = typeof photos === 'object' && photos !== null;
  const hasRecords = EXPORT_RECORD_SECTIONS.every((section) => Array.isArray(outline.get(section)));
  if (!hasPhotos || !hasRecords) throw new InvalidExportError('Parts of the library are missing.');
}

/** Streams `file` to `handleEntries`. Top-level keys may come in any order. */
export async function readExportFile(
  file: InputFile,
  handleEntries: (entries: ExportEntry[]) => Promise<void>,
  reportProgress: ReportProgress,
): Promise<void> {
  const parser = new EntryParser();
  let readByteCount = 0;
  let entryError: InvalidExportError | undefined;

  for (let chunk = await file.readChunk(); chunk.length > 0; chunk = await file.readChunk()) {
    const entries = parser.parseChunk(chunk);
    try {
      if (!entryError) await handleEntries(entries);
    } catch (error) {
      if (!(error instanceof InvalidExportError)) throw error;
      entryError = error;
    }

    // An invalid entry is reported only once formatVersion is known: it may be valid in a newer one.
    if (parser.outline.has('formatVersion')) {
      validateFormatVersion(parser.outline.get('formatVersion'));
      if (entryError) throw entryError;
    }
    readByteCount += chunk.length;
    reportProgress(readByteCount / file.byteCount);
  }
  validateOutline(parser);
}
