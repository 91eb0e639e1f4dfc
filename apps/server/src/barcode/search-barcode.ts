import {
  type Corner,
  CORNERS,
  decodeGreyImage,
  type Enhancement,
  getLikelyCorners,
  type GreyImage,
  renderCorner,
} from './grey-image';
import { type DecodedSymbol, selectBarcode, UPC_LENGTH } from './select-barcode';

/** Applied to every corner. A bar is only one or two pixels wide in a photo of a whole cover. */
const COARSE_ENHANCEMENT: Enhancement = { scale: 2, sharpening: 0.2 };

/** Applied in order to the corners that may hold the barcode, until the vote yields an add-on. */
const FINE_ENHANCEMENTS: Enhancement[] = [
  { scale: 3, sharpening: 0.4 },
  { scale: 2.5, sharpening: 0 },
  { scale: 3.5, sharpening: 0.6 },
  { scale: 4, sharpening: 0.3 },
];

/** Decodes the whole photo and then its enlarged corners, and returns the digits they agree on. */
export async function searchBarcode(
  jpeg: Buffer,
  decode: (image: GreyImage) => Promise<DecodedSymbol[]>,
): Promise<string | null> {
  const image = await decodeGreyImage(jpeg);
  const passes = [await decode(image)];

  const matchedCorners: Corner[] = [];
  for (const corner of CORNERS) {
    const symbols = await decode(await renderCorner(image, corner, COARSE_ENHANCEMENT));
    passes.push(symbols);
    if (symbols.length > 0) matchedCorners.push(corner);
  }

  const corners = matchedCorners.length > 0 ? matchedCorners : getLikelyCorners(image);
  for (const enhancement of FINE_ENHANCEMENTS) {
    for (const corner of corners) {
      passes.push(await decode(await renderCorner(image, corner, enhancement)));
    }
    const hasNoSymbol = passes.every((symbols) => symbols.length === 0);
    const hasAddOn = (selectBarcode(passes)?.length ?? 0) > UPC_LENGTH;
    if (hasNoSymbol || hasAddOn) break;
  }
  return selectBarcode(passes);
}
