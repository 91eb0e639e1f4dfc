import { router } from 'expo-router';

/** Goes back, or to the library when the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Closes every pushed screen and shows a tab. */
export function navigateToTab(path: '/' | '/collections'): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function openComic(comicId: string): void {
  router.push(`/comic/${comicId}`);
}
