import { useValue } from '@legendapp/state/react';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { startExport } from '@/components/settings/transfer-flows';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACE } from '@/constants/theme';
import { isExportReminderDue, recordExportEvent } from '@/data/stores/export-history';
import { useColors } from '@/hooks/use-colors';

/** A strip that is shown in a browser that does not promise to keep the library. */
export function ExportReminder(): ReactNode {
  const backgroundColor = useColors().accentTint;
  if (!useValue(isExportReminderDue)) return null;

  return (
    <Row style={[styles.strip, { backgroundColor }]}>
      <Column fill>
        <Text variant="caption">This browser may clear your library to free space.</Text>
      </Column>
      <Button label="Back up" tone="link" size="small" onPress={startExport} />
      <IconButton
        label="Later"
        icon={X}
        color="muted"
        onPress={() => recordExportEvent('reminderDismissedAt')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs },
});
