import { observable, ObservableHint, type OpaqueObject } from '@legendapp/state';
import type { ReactElement } from 'react';

interface Overlay {
  id: number;
  /** A sheet or a dialog. Its `title` is also the accessible name of the modal. */
  element: ReactElement<{ title?: string }>;
  onDismiss?: () => void;
}

/** The one open sheet or dialog. iOS cannot present a modal while another is being dismissed. */
export const overlay$ = observable<OpaqueObject<Overlay> | null>(null);

let nextOverlayId = 0;

/**
 * Shows `element` instead of the current overlay. When the user backs out, `onDismiss` runs instead
 * of `closeOverlay`.
 */
export function presentOverlay(element: Overlay['element'], onDismiss?: () => void): void {
  nextOverlayId += 1;
  overlay$.set(ObservableHint.opaque({ id: nextOverlayId, element, onDismiss }));
}

export function closeOverlay(): void {
  overlay$.set(null);
}

/** Handles Cancel, Escape, Android's back button and a tap outside the overlay. */
export function dismissOverlay(): void {
  const handleDismiss = overlay$.peek()?.onDismiss ?? closeOverlay;
  handleDismiss();
}
