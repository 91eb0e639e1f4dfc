import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { closeOverlay, dismissOverlay, presentOverlay } from '@/lib/overlay';

import { Button, type ButtonProps } from './button';
import { Row } from './flex';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** The label of the button that dismisses the dialog. Null omits that button. */
  dismissLabel?: string | null;
  actions?: ButtonProps[];
  children?: ReactNode;
}

/** Pass it to `presentOverlay`. */
export function Dialog({
  title,
  message,
  dismissLabel = 'Cancel',
  actions = [],
  children,
}: DialogProps): ReactNode {
  const { raised, line } = useColors();
  return (
    <View style={styles.container}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={[styles.card, { backgroundColor: raised, borderColor: line }]}
        contentContainerStyle={styles.content}
      >
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        {message !== undefined && <Text color="muted">{message}</Text>}
        {children}
        <Row wrap gap="sm" style={styles.actions}>
          {dismissLabel !== null && (
            <Button grow label={dismissLabel} tone="neutral" onPress={dismissOverlay} />
          )}
          {actions.map((action) => (
            <Button key={action.label} grow {...action} />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

/** Asks before running `action`, and closes once it has succeeded. */
export function confirmAction(title: string, message: string, action: ButtonProps): void {
  async function handleConfirm(): Promise<void> {
    await action.onPress();
    closeOverlay();
  }
  presentOverlay(
    <Dialog title={title} message={message} actions={[{ ...action, onPress: handleConfirm }]} />,
  );
}

export function presentMessage(title: string, message: string): void {
  presentOverlay(<Dialog title={title} message={message} dismissLabel="Done" />);
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  card: { flexGrow: 0, width: '100%', maxWidth: 420, borderWidth: 1, borderRadius: RADIUS.sheet },
  content: { gap: SPACE.md, padding: SPACE.xl },
  actions: { marginTop: SPACE.sm },
});
