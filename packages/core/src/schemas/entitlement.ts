import { z } from 'zod';

import { timestampSchema } from './primitives';

export const entitlementSchema = z.object({
  customerRef: z.string().nullable(),
  plan: z.enum(['none', 'weekly', 'yearly']),
  activeUntil: timestampSchema.nullable(),
  /** When the store last answered. */
  lastCheckedAt: timestampSchema,
});

export type Entitlement = z.infer<typeof entitlementSchema>;
