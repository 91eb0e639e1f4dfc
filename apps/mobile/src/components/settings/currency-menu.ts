import { DISPLAY_CURRENCIES, type DisplayCurrency, formatCount, type Stats } from '@spinetick/core';

import { confirmAction } from '@/components/ui/dialog';
import { presentMenu } from '@/components/ui/sheet';
import { settings$, updateSettings } from '@/data/stores/settings';

export const CURRENCY_NAMES: Record<DisplayCurrency, string> = {
  USD: 'US dollar (USD)',
  CAD: 'Canadian dollar (CAD)',
  GBP: 'British pound (GBP)',
  EUR: 'Euro (EUR)',
  AUD: 'Australian dollar (AUD)',
  NZD: 'New Zealand dollar (NZD)',
  CHF: 'Swiss franc (CHF)',
  SEK: 'Swedish krona (SEK)',
  JPY: 'Japanese yen (JPY)',
  MXN: 'Mexican peso (MXN)',
  BRL: 'Brazilian real (BRL)',
};

async function changeCurrency(currency: DisplayCurrency, stats: Stats): Promise<void> {
  if (currency === stats.currency) return;
  const subtotal = stats.excluded.find((candidate) => candidate.currency === currency);
  const excludedCount = stats.doneCount - (subtotal?.comicCount ?? 0);
  if (excludedCount === 0) return updateSettings({ currency });

  confirmAction(
    `Switch to ${currency}?`,
    `Spinetick doesn’t convert values, so ${formatCount(excludedCount, 'comic')} valued in another currency will be excluded from totals. New scans will be valued in ${currency}.`,
    { label: 'Switch', onPress: () => updateSettings({ currency }) },
  );
}

export function presentCurrencyMenu(libraryStats: Stats): void {
  presentMenu(
    'Display currency',
    DISPLAY_CURRENCIES.map((currency) => ({
      role: 'radio',
      label: CURRENCY_NAMES[currency],
      checked: currency === settings$.currency.peek(),
      onPress: () => changeCurrency(currency, libraryStats),
    })),
  );
}
