import { useValue } from '@legendapp/state/react';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { startExport } from '@/components/settings/transfer-flows';
import { Notice } from '@/components/ui/notice';
import { isExportReminderDue, recordExportEvent } from '@/data/stores/export-history';

/** Shown in a browser that does not promise to keep the library. */
export function ExportReminder(): ReactNode {
  if (!useValue(isExportReminderDue)) return null;
  return (
    <Notice
      icon={Upload}
      tone="accent"
      title="This browser may clear your library to free space"
      actions={[
        { label: 'Save a backup', onPress: startExport },
        { label: 'Later', onPress: () => recordExportEvent('reminderDismissedAt') },
      ]}
    />
  );
}
