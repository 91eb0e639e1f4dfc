import { getCoverYear } from './cover-date';

export const ERAS = ['golden', 'silver', 'bronze', 'copper', 'modern'] as const;

export type Era = (typeof ERAS)[number];

export const ERA_NAMES: Record<Era, string> = {
  golden: 'Golden',
  silver: 'Silver',
  bronze: 'Bronze',
  copper: 'Copper',
  modern: 'Modern',
};

export const LAST_SILVER_AGE_YEAR = 1969;

export function getEra(coverDate: string): Era {
  const year = getCoverYear(coverDate);
  if (year <= 1955) return 'golden';
  if (year <= LAST_SILVER_AGE_YEAR) return 'silver';
  if (year <= 1983) return 'bronze';
  if (year <= 1991) return 'copper';
  return 'modern';
}
