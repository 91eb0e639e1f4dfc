import { z } from 'zod';

import { DEFAULT_CURRENCY, DISPLAY_CURRENCIES } from '../rules/money';

/** A missing or invalid field takes its default, so stored settings always load. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  dynamicColor: z.boolean().catch(false),
  currency: z.enum(DISPLAY_CURRENCIES).catch(DEFAULT_CURRENCY),
  disclaimerAccepted: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;
