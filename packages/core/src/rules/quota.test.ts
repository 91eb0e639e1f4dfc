import { expect, test } from 'vitest';

import { isPremiumActive } from './quota';

const ENTITLEMENT = {
  plan: 'yearly',
  customerRef: 'customer',
  activeUntil: '2027-06-01T00:00:00Z',
  lastCheckedAt: '2027-01-01T00:00:00Z',
} as const;

test('premium holds until 3 days after the last check', () => {
  expect(isPremiumActive(ENTITLEMENT, new Date('2027-01-03T23:59:59Z'))).toBe(true);
});

test('premium ends 3 days after the last check', () => {
  expect(isPremiumActive(ENTITLEMENT, new Date('2027-01-04T00:00:00Z'))).toBe(false);
});

test('the grace period does not extend an expired plan', () => {
  const entitlement = { ...ENTITLEMENT, activeUntil: '2027-01-01T12:00:00Z' };
  expect(isPremiumActive(entitlement, new Date('2027-01-02T00:00:00Z'))).toBe(false);
});
