import { type CheckResult, failCheck, failValueCheck, passCheck } from '../check-result';
import { type DateRange, isWithinRange } from '../cover/date-range';
import type { Evidence } from '../evidence';
import { detectEdition, type Edition, EDITIONS, type EditionSign } from './detect-edition';
import type { FeatureResult } from './feature-result';

const EDITION_NAMES: Record<Edition, string> = {
  newsstand: 'a newsstand copy',
  direct: 'a direct edition',
};

const SINGLE_EDITION_PERIOD: DateRange = ['1800-01', '1977-01'];

/** Approximate, so a later newsstand flag draws a warning and stays. */
const LAST_NEWSSTAND_YEARS: Partial<Record<string, number>> = { Marvel: 2013, DC: 2017 };

/** The value rested on a rejected edition if the model's value notes name it. */
function rejectEdition(edition: Edition, text: string, { reading }: Evidence): CheckResult {
  if (!new RegExp(`\\b${edition}\\b`, 'i').test(reading.valueNotes))
    return failCheck('minor', text);
  return failValueCheck(
    `${text}, so the value may be off`,
    `${text}. Do not flag or value this copy as ${EDITION_NAMES[edition]}.`,
  );
}

function checkAgainstSign(
  claim: Edition | undefined,
  sign: EditionSign,
  evidence: Evidence,
): FeatureResult {
  const editionName = EDITION_NAMES[sign.edition];
  if (claim === undefined || claim === sign.edition) {
    return { features: [sign.edition], check: passCheck(`${sign.source} marks ${editionName}`) };
  }
  if (!sign.isConclusive) {
    const text = `${sign.source} suggests ${editionName}, not ${EDITION_NAMES[claim]}`;
    return { features: [claim], check: failCheck('minor', text) };
  }
  const text = `${sign.source} marks ${editionName}, not ${EDITION_NAMES[claim]}`;
  return { features: [sign.edition], check: rejectEdition(claim, text, evidence) };
}

/** Resolves the `newsstand` and `direct` flags. The result never holds both. */
export function checkEdition(evidence: Evidence): FeatureResult {
  const { reading, publisher, coverYear } = evidence;
  const claims = EDITIONS.filter((edition) => reading.features.includes(edition));
  const claim = claims.length === 1 ? claims[0] : undefined;

  if (isWithinRange(reading.coverDate, SINGLE_EDITION_PERIOD)) {
    const text = `Newsstand and direct copies didn’t differ in ${coverYear}`;
    return { features: [], check: claim && rejectEdition(claim, text, evidence) };
  }

  const sign = detectEdition(evidence);
  if (sign) return checkAgainstSign(claim, sign, evidence);

  if (claims.length > 1) {
    const text = 'The cover doesn’t show whether this is a newsstand or a direct copy';
    return { features: [], check: failCheck('minor', text) };
  }
  const lastYear = publisher && LAST_NEWSSTAND_YEARS[publisher.name];
  if (claim === 'newsstand' && lastYear && coverYear > lastYear) {
    const text = `${publisher.name} had left newsstands by about ${lastYear}`;
    return { features: claims, check: failCheck('minor', text) };
  }
  return { features: claims };
}
