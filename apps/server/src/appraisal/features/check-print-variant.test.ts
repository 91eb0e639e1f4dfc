import { describe, expect, it } from 'vitest';

import { appraiseTestReading, type ReadingOverrides } from '@test-support/reading-builder';

function appraiseWithAddOn(addOn: string, overrides: ReadingOverrides = {}) {
  return appraiseTestReading(
    { coverDate: '2020-05', ...overrides },
    { barcode: `759606123456${addOn}` },
  );
}

describe('print variants', () => {
  it('flags a variant cover from the add-on', () => {
    expect(appraiseWithAddOn('01231')).toMatchObject({
      features: ['direct', 'print_variant'],
      variant: 'Variant cover 3',
    });
  });

  it('keeps the model’s name for a variant cover', () => {
    expect(appraiseWithAddOn('01231', { variant: 'Sketch cover' }).variant).toBe('Sketch cover');
  });

  it('sets a finding for a later printing that the model overlooked', () => {
    expect(appraiseWithAddOn('01213')).toMatchObject({
      features: ['direct', 'print_variant'],
      variant: 'Third printing',
      finding: expect.stringContaining('third printing'),
    });
  });

  it('confirms a later printing that the model named', () => {
    expect(appraiseWithAddOn('01213', { variant: '3rd printing' })).toMatchObject({
      variant: '3rd printing',
      finding: null,
      failedChecks: [],
    });
  });

  it.each<ReadingOverrides>([{ features: ['print_variant'] }, { variant: '1:100 incentive' }])(
    'rejects %j on a main cover’s first printing',
    (overrides) => {
      expect(appraiseWithAddOn('01211', overrides)).toMatchObject({
        features: ['direct'],
        variant: null,
        finding: expect.stringContaining('regular edition'),
      });
    },
  );

  it('lets printed wording outrank the add-on', () => {
    const { features } = appraiseWithAddOn('01211', {
      features: ['print_variant'],
      printed: { editionWording: 'Variant Edition' },
    });
    expect(features).toContain('print_variant');
  });

  it('ignores an add-on whose issue digits do not match', () => {
    expect(appraiseWithAddOn('12033').features).not.toContain('print_variant');
  });
});
