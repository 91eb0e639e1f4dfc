import { getOriginality } from '../editing/comic-value';
import { getCoverYear } from '../rules/cover-date';
import { formatGrade } from '../rules/grade';
import { normalizeIssueNumber } from '../rules/issue-number';
import type { DisplayCurrency } from '../rules/money';
import type { DoneComic } from '../schemas/comic';

const SITE_BY_CURRENCY: Record<DisplayCurrency, string> = {
  USD: 'ebay.com',
  CAD: 'ebay.ca',
  GBP: 'ebay.co.uk',
  EUR: 'ebay.de',
  AUD: 'ebay.com.au',
  NZD: 'ebay.com.au',
  CHF: 'ebay.de',
  SEK: 'ebay.de',
  JPY: 'ebay.com',
  MXN: 'ebay.com',
  BRL: 'ebay.com',
};

const SITES_WITH_COMICS_CATEGORY = ['ebay.com', 'ebay.co.uk'];
const COMICS_CATEGORY_PARAMETER = '&_sacat=259104';
const SOLD_PARAMETERS = '&LH_Sold=1&LH_Complete=1&_sop=13';

const SLAB_KEYWORDS = ['CGC', 'CBCS', 'PGX'];
const REPRINT_KEYWORDS = ['facsimile', 'reprint'];

/** Removes quotes, commas, brackets, wildcards and leading minus signs: eBay's search operators. */
function removeSearchOperators(text: string): string {
  return text
    .replace(/[‘’]/g, "'")
    .split(/[\s"“”,()[\]{}*]+/)
    .map((word) => word.replace(/^['-]+|'+$/g, ''))
    .filter((word) => word !== '')
    .join(' ');
}

function buildIdentityQuery(comic: DoneComic): string {
  // Sellers type "1/2" and "12 1/2", never the fraction character.
  const issueNumber = normalizeIssueNumber(comic.issueNumber).replace('½', ' 1/2').trim();
  return removeSearchOperators(`${comic.series} #${issueNumber} ${getCoverYear(comic.coverDate)}`);
}

function excludeKeywords(keywords: string[], comic: DoneComic): string[] {
  return keywords
    .filter((keyword) => !comic.series.toLowerCase().includes(keyword.toLowerCase()))
    .map((keyword) => `-${keyword}`);
}

function getHolderKeywords(comic: DoneComic): string[] {
  const slab = comic.details?.slab;
  if (!slab) return excludeKeywords(SLAB_KEYWORDS, comic);
  const hasKnownGrade = slab.grade !== null || comic.editedFields.includes('grade');
  return [removeSearchOperators(slab.company ?? ''), hasKnownGrade ? formatGrade(comic.grade) : ''];
}

function getOriginalityKeywords(comic: DoneComic): string[] {
  const originality = getOriginality(comic);
  if (originality === 'unconfirmed') return [];
  if (originality === 'reprint') return [`(${REPRINT_KEYWORDS.join(',')})`];
  return excludeKeywords(REPRINT_KEYWORDS, comic);
}

function buildSearchUrl(query: string, displayCurrency: DisplayCurrency): string {
  const site = SITE_BY_CURRENCY[displayCurrency];
  const category = SITES_WITH_COMICS_CATEGORY.includes(site) ? COMICS_CATEGORY_PARAMETER : '';
  return `https://www.${site}/sch/i.html?_nkw=${encodeURIComponent(query)}${category}`;
}

/** Returns the URL of live listings for "series #issue year". */
export function buildListingsUrl(comic: DoneComic, displayCurrency: DisplayCurrency): string {
  return buildSearchUrl(buildIdentityQuery(comic), displayCurrency);
}

/** Returns the URL of recent sales of similar copies: raw or slabbed, original or reprint. */
export function buildSoldUrl(comic: DoneComic, displayCurrency: DisplayCurrency): string {
  const keywords = [
    buildIdentityQuery(comic),
    ...getHolderKeywords(comic),
    ...getOriginalityKeywords(comic),
  ];
  const query = keywords.filter((keyword) => keyword !== '').join(' ');
  return buildSearchUrl(query, displayCurrency) + SOLD_PARAMETERS;
}
