import { z } from 'zod';

import { appraisalSchema, normalizeAppraisal } from '../schemas/analysis';
import { type ChatMessage, chatMessageSchema } from '../schemas/chat';
import { collectionSchema } from '../schemas/collection';
import { type Comic, doneComicSchema, unfinishedComicSchema } from '../schemas/comic';

export const EXPORT_FORMAT_VERSION = 1;

/** The keys of an export file that hold arrays of records. */
export const EXPORT_RECORD_SECTIONS = [
  'comics',
  'collections',
  'memberships',
  'chatMessages',
] as const;

export const MAX_IMPORT_COMIC_COUNT = 100_000;
export const MAX_IMPORT_PHOTO_MEGABYTES = 10;

/** The fields that only Spinetick writes are optional in a file. */
const exportedDoneComicSchema = doneComicSchema.partial({
  details: true,
  estimate: true,
  estimatedAt: true,
  editedFields: true,
  originalityAnswer: true,
});

/** Parses an element of `comics`. A scan that was in flight becomes pending. */
export const importedComicSchema = z
  .discriminatedUnion('status', [unfinishedComicSchema, exportedDoneComicSchema])
  .transform((comic): Comic => {
    if (comic.status !== 'done') {
      return { ...comic, status: comic.status === 'failed' ? 'failed' : 'pending' };
    }
    return {
      ...normalizeAppraisal(comic),
      details: comic.details ?? null,
      estimate: normalizeAppraisal(comic.estimate ?? appraisalSchema.parse(comic)),
      estimatedAt: comic.estimatedAt ?? comic.updatedAt,
      editedFields: comic.editedFields ?? [],
      originalityAnswer: comic.originalityAnswer ?? null,
    };
  });

/** Parses an element of `collections`. An unknown sort order is a preference, not lost data. */
export const importedCollectionSchema = collectionSchema.extend({
  sortKey: collectionSchema.shape.sortKey.catch('dateAdded'),
});

/** Parses an element of `chatMessages`. A message that was in flight becomes failed. */
export const importedChatMessageSchema = chatMessageSchema.transform((message): ChatMessage => ({
  ...message,
  state: message.state === 'sent' ? 'sent' : 'failed',
}));

/** True when `text` is padded base64 of bytes that start with the JPEG signature. */
export function isBase64Jpeg(text: string): boolean {
  const hasValidBody = !/[^A-Za-z0-9+/]/.test(text.slice(0, -2));
  const hasValidPadding = /^([A-Za-z0-9+/][A-Za-z0-9+/=]|==)$/.test(text.slice(-2));
  return text.startsWith('/9j/') && text.length % 4 === 0 && hasValidBody && hasValidPadding;
}
