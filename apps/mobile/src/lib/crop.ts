import { centerRect, clamp, type Rect, scaleSize, type Size } from './geometry';

/** The edges of a crop, as fractions (0 to 1) of the image's width and height. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CropCorner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

export const FULL_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };

export const CROP_CORNERS: CropCorner[] = [
  { vertical: 'top', horizontal: 'left' },
  { vertical: 'top', horizontal: 'right' },
  { vertical: 'bottom', horizontal: 'left' },
  { vertical: 'bottom', horizontal: 'right' },
];

const MIN_CROP_FRACTION = 0.15;
const TRIM_FRACTION = 0.025;

/** Added to each side of the guide frame, because grading needs the comic's edges and corners. */
const FRAME_MARGIN_FRACTION = 0.06;

/**
 * Maps `frame`, given in viewfinder coordinates, to a crop of the captured photo. Every platform
 * scales the preview to fill the viewfinder and centers it.
 */
export function getFrameCrop(frame: Rect, viewfinder: Size, photo: Size): Crop {
  const fillScale = Math.max(viewfinder.width / photo.width, viewfinder.height / photo.height);
  const preview = centerRect(scaleSize(photo, fillScale), viewfinder);
  const margin = scaleSize(frame, FRAME_MARGIN_FRACTION);
  const toWidthFraction = (x: number): number => clamp((x - preview.x) / preview.width, 0, 1);
  const toHeightFraction = (y: number): number => clamp((y - preview.y) / preview.height, 0, 1);

  return {
    left: toWidthFraction(frame.x - margin.width),
    top: toHeightFraction(frame.y - margin.height),
    right: toWidthFraction(frame.x + frame.width + margin.width),
    bottom: toHeightFraction(frame.y + frame.height + margin.height),
  };
}

/** Returns the crop of the same pixels after the image turns 90 degrees clockwise. */
export function rotateCrop({ left, top, right, bottom }: Crop): Crop {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

/** Moves `corner` by fractions of the image size, within the image and the minimum crop size. */
export function moveCropCorner(
  crop: Crop,
  corner: CropCorner,
  deltaX: number,
  deltaY: number,
): Crop {
  const movedEdges: Crop = {
    left: clamp(crop.left + deltaX, 0, Math.max(0, crop.right - MIN_CROP_FRACTION)),
    top: clamp(crop.top + deltaY, 0, Math.max(0, crop.bottom - MIN_CROP_FRACTION)),
    right: clamp(crop.right + deltaX, crop.left + MIN_CROP_FRACTION, 1),
    bottom: clamp(crop.bottom + deltaY, crop.top + MIN_CROP_FRACTION, 1),
  };
  const { horizontal, vertical } = corner;
  return { ...crop, [horizontal]: movedEdges[horizontal], [vertical]: movedEdges[vertical] };
}

/** Moves every edge inward by one step. It crops without dragging, for keyboards and screen readers. */
export function trimCrop(crop: Crop): Crop {
  const topLeftMoved = moveCropCorner(
    crop,
    { vertical: 'top', horizontal: 'left' },
    TRIM_FRACTION,
    TRIM_FRACTION,
  );
  return moveCropCorner(
    topLeftMoved,
    { vertical: 'bottom', horizontal: 'right' },
    -TRIM_FRACTION,
    -TRIM_FRACTION,
  );
}

/** Converts `crop` to whole pixels that lie inside an image of `size`. */
export function toPixelRect(crop: Crop, size: Size): Rect {
  const x = Math.floor(crop.left * size.width);
  const y = Math.floor(crop.top * size.height);
  return {
    x,
    y,
    width: Math.ceil(crop.right * size.width) - x,
    height: Math.ceil(crop.bottom * size.height) - y,
  };
}
