import './appearance.css';

import type { Settings } from '@spinetick/core';

export function applySystemAppearance(theme: Settings['theme']): void {
  document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
}
