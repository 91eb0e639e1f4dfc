/** The year in which comics began to carry a barcode. */
export const FIRST_BARCODE_YEAR = 1976;

/** A five-digit add-on: "00113" is issue 1, cover 1 (the main cover), third printing. */
export interface IssueAddOn {
  issue: number;
  cover: number;
  printing: number;
}

export interface Upc {
  /** Twelve digits, followed by those of the add-on. */
  digits: string;
  /** The first six digits, which identify the publisher or distributor. */
  prefix: string;
  /** A two-digit add-on, usually the cover month. */
  monthAddOn: number | null;
  issueAddOn: IssueAddOn | null;
}

const UPC_PATTERN = /^\d{12}(?:(\d{2})|(\d{3})(\d)(\d))?$/;

/** Returns null unless `digits` holds twelve digits plus an add-on of zero, two or five. */
export function parseUpc(digits: string): Upc | null {
  const match = UPC_PATTERN.exec(digits);
  if (!match) return null;
  const [, month, issue, cover, printing] = match;
  return {
    digits,
    prefix: digits.slice(0, 6),
    monthAddOn: month ? Number(month) : null,
    issueAddOn: issue
      ? { issue: Number(issue), cover: Number(cover), printing: Number(printing) }
      : null,
  };
}
