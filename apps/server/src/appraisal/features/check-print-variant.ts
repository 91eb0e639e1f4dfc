import { failValueCheck, passCheck } from '../check-result';
import { LATER_PRINTING_WORDING, namesLaterPrinting } from '../cover/wording';
import { type Evidence, getTrustedAddOn } from '../evidence';
import type { CoverReading } from '../reading';
import type { FeatureResult } from './feature-result';

// prettier-ignore
const PRINTING_NAMES: Partial<Record<number, string>> = {
  2: 'Second', 3: 'Third', 4: 'Fourth', 5: 'Fifth', 6: 'Sixth', 7: 'Seventh', 8: 'Eighth', 9: 'Ninth',
};

const VARIANT_COVER_WORDING = /variant|exclusive|incentive/i;

function reportLaterPrinting(printingName: string, reading: CoverReading): FeatureResult {
  const text = `Barcode marks a ${printingName.toLowerCase()} printing`;
  const variant = `${printingName} printing`;
  if (namesLaterPrinting(reading)) return { features: ['print_variant'], check: passCheck(text) };
  if (reading.isReprint) return { features: ['print_variant'], variant, check: passCheck(text) };
  return {
    features: ['print_variant'],
    variant,
    check: failValueCheck(
      `${text}, but the value may be a first printing’s`,
      `${text}. Name that printing in variant, and value the copy as that printing.`,
    ),
  };
}

function rejectClaim(): FeatureResult {
  const text = 'Barcode marks a first printing with the main cover, not a variant';
  return {
    features: [],
    variant: null,
    check: failValueCheck(
      `${text}. The value may be off`,
      `${text}. Value it as the regular edition.`,
    ),
  };
}

/** Resolves `print_variant`, which covers variant covers and later printings. */
export function checkPrintVariant(evidence: Evidence): FeatureResult {
  const { reading, publisher } = evidence;
  const isClaimed = reading.features.includes('print_variant') || namesLaterPrinting(reading);
  const unchanged: FeatureResult = { features: isClaimed ? ['print_variant'] : [] };
  const addOn = getTrustedAddOn(evidence);
  if (!addOn) return unchanged;

  const printingName = PRINTING_NAMES[addOn.printing];
  if (printingName) return reportLaterPrinting(printingName, reading);
  if (addOn.cover > 1) {
    return {
      features: ['print_variant'],
      variant: reading.variant || `Variant cover ${addOn.cover}`,
      check: passCheck('Barcode marks a variant cover'),
    };
  }

  // Printed wording outranks the digits: some variants share the main cover's barcode.
  const wording = reading.printed.editionWording ?? '';
  const isPrinted = VARIANT_COVER_WORDING.test(wording) || LATER_PRINTING_WORDING.test(wording);
  if (isPrinted || !publisher?.hasReliableAddOn) return unchanged;
  if (isClaimed || VARIANT_COVER_WORDING.test(reading.variant ?? '')) return rejectClaim();
  return { features: [], check: passCheck('Barcode marks a first printing with the main cover') };
}
