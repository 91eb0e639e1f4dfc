// A live region must be in the document before its text changes, or screen readers miss it.
const liveRegion = document.createElement('div');
liveRegion.id = 'announcer';
liveRegion.ariaLive = 'polite';
document.body.append(liveRegion);

export function announceText(text: string): void {
  liveRegion.replaceChildren(text);
}
