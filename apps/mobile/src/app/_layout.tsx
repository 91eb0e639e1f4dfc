export { RenderErrorScreen as ErrorBoundary } from '@/components/shell/problem-screens';
export { RootLayout as default } from '@/components/shell/root-layout';

/** A screen that is opened by a link gets the tabs below it, so that Back has a destination. */
export const unstable_settings = { anchor: '(tabs)' };
