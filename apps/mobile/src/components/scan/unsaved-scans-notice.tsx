import { useValue } from '@legendapp/state/react';
import { formatCount } from '@spinetick/core';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { unsavedScanCount$ } from '@/data/scans/scan-intake';

/** Counts down the photos that would not survive if the app closed now. */
export function UnsavedScansNotice(): ReactNode {
  const unsavedCount = useValue(unsavedScanCount$);
  if (unsavedCount === 0) return null;
  return (
    <Notice
      icon={Images}
      tone="accent"
      title={`Saving ${formatCount(unsavedCount, 'photo')}. Keep Spinetick open.`}
    />
  );
}
