export const FEATURES = [
  'first_appearance',
  'key_issue',
  'newsstand',
  'direct',
  'price_variant',
  'print_variant',
] as const;

export type Feature = (typeof FEATURES)[number];

export const FEATURE_NAMES: Record<Feature, string> = {
  first_appearance: 'First appearance',
  key_issue: 'Key issue',
  newsstand: 'Newsstand',
  direct: 'Direct edition',
  price_variant: 'Price variant',
  print_variant: 'Print variant',
};

/** Key features belong to the original printing only. */
export function isKeyFeature(feature: Feature): boolean {
  return feature === 'key_issue' || feature === 'first_appearance';
}
