import { type DateRange, isWithinRange } from '../cover/date-range';
import { type Evidence, hasBarcode } from '../evidence';

export const EDITIONS = ['newsstand', 'direct'] as const;

export type Edition = (typeof EDITIONS)[number];

export interface EditionSign {
  edition: Edition;
  /** What shows the edition, worded for the user. */
  source: string;
  /** A sign that is not conclusive may warn, but never overrules the model. */
  isConclusive: boolean;
}

/** While a barcode meant newsstand, and art or a slogan in its box meant direct. */
const BARCODE_BOX_PERIODS: { publisher: string; dates: DateRange; isConclusive: boolean }[] = [
  { publisher: 'Marvel', dates: ['1979-06', '1993-05'], isConclusive: true },
  { publisher: 'DC', dates: ['1980-01', '1993-05'], isConclusive: false },
];

/** From mid-1993 both editions carry a barcode, and only the add-on's length differs. */
const ADD_ON_PERIOD: DateRange = ['1993-07', '2099-12'];

function detectFromWording({ reading }: Evidence): EditionSign | null {
  const wording = reading.printed.editionWording ?? '';
  const edition = EDITIONS.find((name) => new RegExp(`\\b${name}\\b`, 'i').test(wording));
  return edition ? { edition, source: 'Cover wording', isConclusive: true } : null;
}

function detectFromBarcode({ reading, upc }: Evidence): EditionSign | null {
  if (reading.printed.barcodeBox === 'struck_barcode') {
    return { edition: 'direct', source: 'Struck-through barcode', isConclusive: true };
  }
  if (upc === null) return null;
  if (upc.issueAddOn) return { edition: 'direct', source: 'Barcode', isConclusive: true };
  if (upc.monthAddOn !== null && isWithinRange(reading.coverDate, ADD_ON_PERIOD)) {
    return { edition: 'newsstand', source: 'Barcode', isConclusive: true };
  }
  return null;
}

function detectFromBarcodeBox(evidence: Evidence): EditionSign | null {
  const { reading, publisher } = evidence;
  const period = BARCODE_BOX_PERIODS.find((entry) => entry.publisher === publisher?.name);
  if (!period || !isWithinRange(reading.coverDate, period.dates)) return null;

  const { isConclusive } = period;
  if (hasBarcode(evidence)) return { edition: 'newsstand', source: 'Barcode', isConclusive };
  if (reading.printed.barcodeBox !== 'art_or_slogan') return null;
  return { edition: 'direct', source: 'Art in the barcode box', isConclusive };
}

/** Returns the strongest sign of the edition: wording, then the barcode, then its box. */
export function detectEdition(evidence: Evidence): EditionSign | null {
  return (
    detectFromWording(evidence) ?? detectFromBarcode(evidence) ?? detectFromBarcodeBox(evidence)
  );
}
