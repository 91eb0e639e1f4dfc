export type NavigationKind = 'bar' | 'rail' | 'sidebar';

export const NAVIGATION_WIDTHS: Record<NavigationKind, number> = { bar: 0, rail: 96, sidebar: 240 };

export const MAX_READING_WIDTH = 800;
export const MAX_SHEET_WIDTH = 520;
export const COVER_ASPECT_RATIO = 2 / 3;

const MIN_RAIL_WINDOW_WIDTH = 768;
const MIN_SIDEBAR_WINDOW_WIDTH = 1040;
const WIDE_COLUMN_WIDTH = 180;

/** From this font scale on, a third of a phone's width no longer holds a caption. */
const LARGE_FONT_SCALE = 1.5;

export function getNavigationKind(windowWidth: number): NavigationKind {
  if (windowWidth >= MIN_SIDEBAR_WINDOW_WIDTH) return 'sidebar';
  return windowWidth >= MIN_RAIL_WINDOW_WIDTH ? 'rail' : 'bar';
}

export function getGridColumnCount(windowWidth: number, fontScale: number): number {
  const navigationKind = getNavigationKind(windowWidth);
  if (navigationKind === 'bar') return fontScale >= LARGE_FONT_SCALE ? 2 : 3;
  return Math.floor((windowWidth - NAVIGATION_WIDTHS[navigationKind]) / WIDE_COLUMN_WIDTH);
}
