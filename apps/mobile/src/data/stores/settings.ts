import { observable } from '@legendapp/state';
import { type Settings, settingsSchema } from '@spinetick/core';

import { readStoredValue, writeStoredValue } from './stored-value';

export const settings$ = observable<Settings>(settingsSchema.parse({}));

export async function loadSettings(): Promise<void> {
  const storedSettings = await readStoredValue('settings', settingsSchema);
  if (storedSettings) settings$.set(storedSettings);
}

export async function updateSettings(changes: Partial<Settings>): Promise<void> {
  settings$.set({ ...settings$.peek(), ...changes });
  await writeStoredValue('settings', settings$.peek());
}
