import { isComicPrefix } from '../appraisal/cover/publishers';
import { parseUpc } from '../appraisal/cover/upc';

export interface DecodedSymbol {
  /** Thirteen EAN digits, then those of the add-on. A UPC is an EAN with a leading zero. */
  text: string;
  /** The number of scan lines that decoded to `text`. */
  lineCount: number;
}

interface Candidate {
  digits: string;
  passCount: number;
  /** Scan lines over all passes, discounted for an unknown prefix. */
  score: number;
}

export const UPC_LENGTH = 12;

// A misread can pass the checksum, but it rarely repeats on many scan lines of several passes.
const MIN_PASS_COUNT = 2;
const MIN_SCORE = 8;
const MIN_LEAD_FACTOR = 3;
const UNKNOWN_PREFIX_WEIGHT = 1 / 3;

/** Returns one candidate per distinct UPC in `passes`, highest score first. */
function rankCandidates(passes: DecodedSymbol[][]): Candidate[] {
  const symbols = passes.flat();
  return [...new Set(symbols.map(({ text }) => text))]
    .flatMap((text) => {
      const upc = text.startsWith('0') ? parseUpc(text.slice(1)) : null;
      if (upc === null) return [];
      const hasText = (symbol: DecodedSymbol): boolean => symbol.text === text;
      const lineCount = symbols.filter(hasText).reduce((sum, symbol) => sum + symbol.lineCount, 0);
      return {
        digits: upc.digits,
        passCount: passes.filter((pass) => pass.some(hasText)).length,
        score: lineCount * (isComicPrefix(upc.prefix) ? 1 : UNKNOWN_PREFIX_WEIGHT),
      };
    })
    .sort((left, right) => right.score - left.score);
}

function getWinner([first, second]: Candidate[]): string | null {
  if (!first || first.passCount < MIN_PASS_COUNT || first.score < MIN_SCORE) return null;
  return second && first.score < second.score * MIN_LEAD_FACTOR ? null : first.digits;
}

/**
 * Votes on the twelve digits and then on the add-on, over the symbols of each decoding pass.
 * A part that is weakly supported or disputed is dropped: a wrong read is worse than none.
 */
export function selectBarcode(passes: DecodedSymbol[][]): string | null {
  const candidates = rankCandidates(passes);
  const upc = getWinner(candidates.filter(({ digits }) => digits.length === UPC_LENGTH));
  if (upc === null) return null;
  const withAddOn = candidates.filter(({ digits }) => digits !== upc && digits.startsWith(upc));
  return getWinner(withAddOn) ?? upc;
}
