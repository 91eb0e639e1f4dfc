import { z } from 'zod';

import { idSchema, timestampSchema } from './primitives';

export const MAX_COLLECTION_NAME_LENGTH = 60;

export const SORT_KEYS = ['value', 'grade', 'issue', 'dateAdded'] as const;

export const collectionNameSchema = z
  .string()
  .trim()
  .min(1, 'Give the collection a name.')
  .max(MAX_COLLECTION_NAME_LENGTH, `Use ${MAX_COLLECTION_NAME_LENGTH} characters or fewer.`);

export const collectionSchema = z.object({
  id: idSchema,
  name: collectionNameSchema,
  createdAt: timestampSchema,
  sortKey: z.enum(SORT_KEYS),
  /** A dealer's offer as a percentage of the total midpoint; null hides the offer. */
  offerPercent: z.int().min(1).max(100).nullable().default(null),
});

export const membershipSchema = z.object({
  collectionId: idSchema,
  comicId: idSchema,
  addedAt: timestampSchema,
});

export type SortKey = (typeof SORT_KEYS)[number];
export type Collection = z.infer<typeof collectionSchema>;
export type Membership = z.infer<typeof membershipSchema>;
