import ImageOff from 'lucide-react-native/icons/image-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { dismissRejectedScans, type RejectedScan } from '@/data/scans/rejected-scans';
import { announceText } from '@/lib/announce';

import { replaceWithScanner } from './open-scanner';

const TITLE = 'No comic cover found';
const DEFAULT_HINT = 'Photograph the front cover of one comic, flat and filling the frame.';

export function NoCoverScreen({ scan }: { scan: RejectedScan }): ReactNode {
  useEffect(() => {
    announceText(TITLE);
    // The user sees the outcome here, so the library needs no notice about it.
    void dismissRejectedScans([scan.id]);
  }, [scan.id]);

  return (
    <Screen title={TITLE}>
      <Header title="New scan" />
      <ScreenBody>
        <EmptyState
          icon={ImageOff}
          tone="caution"
          title={TITLE}
          message={`${scan.hint ?? DEFAULT_HINT} The photo wasn’t kept, and this didn’t count as a scan.`}
          actions={[{ label: 'Retake', icon: ScanLine, onPress: replaceWithScanner }]}
        />
      </ScreenBody>
    </Screen>
  );
}
