import type { Rotation } from '@spinetick/core';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function scaleSize(size: Size, scale: number): Size {
  return { width: size.width * scale, height: size.height * scale };
}

/** Scales `size`, keeping its aspect ratio, to the largest size that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  return scaleSize(size, Math.min(bounds.width / size.width, bounds.height / size.height));
}

/** Scales `size` down, never up, to whole pixels with a longest edge of at most `maxEdge`. */
export function limitSize(size: Size, maxEdge: number): Size {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  const { width, height } = scaleSize(size, scale);
  return { width: Math.max(1, Math.round(width)), height: Math.max(1, Math.round(height)) };
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function centerRect({ width, height }: Size, bounds: Size): Rect {
  return { x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height };
}
