import {
  type Corner,
  CORNERS,
  decodeGreyImage,
  enhanceImage,
  type Enhancement,
  extractCorner,
  getLikelyCorners,
  type GreyImage,
} from './grey-image';
import { type DecodedSymbol, selectBarcode, UPC_LENGTH } from './select-barcode';

/** Gives a second vote to a barcode that no single corner contains. */
const WHOLE_IMAGE_ENHANCEMENT: Enhancement = { scale: 1.5, sharpening: 0.2 };

/** Locates the barcode. A bar is only one or two pixels wide in a photo of a whole cover. */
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
  const passes: DecodedSymbol[][] = [];

  /** Adds a pass to the vote, and resolves with whether it found any symbol. */
  async function runPass(passImage: GreyImage): Promise<boolean> {
    const symbols = await decode(passImage);
    passes.push(symbols);
    return symbols.length > 0;
  }

  /** Runs a pass on each of `corners`, and resolves with those that held a symbol. */
  async function scanCorners(corners: Corner[], enhancement: Enhancement): Promise<Corner[]> {
    const matchedCorners: Corner[] = [];
    for (const corner of corners) {
      const cornerImage = await enhanceImage(await extractCorner(image, corner), enhancement);
      if (await runPass(cornerImage)) matchedCorners.push(corner);
    }
    return matchedCorners;
  }

  async function locateBarcode(): Promise<Corner[]> {
    const likelyCorners = getLikelyCorners(image);
    const otherCorners = CORNERS.filter((corner) => !likelyCorners.includes(corner));
    for (const corners of [likelyCorners, otherCorners]) {
      const matchedCorners = await scanCorners(corners, COARSE_ENHANCEMENT);
      if (matchedCorners.length > 0) return matchedCorners;
    }
    return likelyCorners;
  }

  function hasAddOn(): boolean {
    return (selectBarcode(passes)?.length ?? 0) > UPC_LENGTH;
  }

  const isFoundInWholeImage = await runPass(image);
  const corners = await locateBarcode();
  for (const enhancement of FINE_ENHANCEMENTS) {
    await scanCorners(corners, enhancement);
    if (hasAddOn() || passes.flat().length === 0) break;
  }
  if (isFoundInWholeImage && !hasAddOn()) {
    await runPass(await enhanceImage(image, WHOLE_IMAGE_ENHANCEMENT));
  }
  return selectBarcode(passes);
}
