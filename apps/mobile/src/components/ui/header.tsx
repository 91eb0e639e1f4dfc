import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_HEIGHT, SPACE } from '@/constants/theme';
import { navigateBack } from '@/lib/navigation';

import { Row } from './flex';
import { IconButton } from './icon-button';
import { Text } from './text';

interface HeaderProps {
  /** A string is rendered as the screen's heading. */
  title?: ReactNode;
  exitLabel?: 'Back' | 'Close' | 'Cancel';
  onExit?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

/** The bar of a pushed screen. */
export function Header({
  title,
  exitLabel = 'Back',
  onExit = navigateBack,
  children,
}: HeaderProps): ReactNode {
  return (
    <Row gap="sm" style={styles.bar}>
      <Row style={styles.side}>
        <IconButton
          label={exitLabel}
          icon={exitLabel === 'Back' ? ChevronLeft : X}
          onPress={onExit}
        />
      </Row>
      <Row fill justify="center">
        {typeof title === 'string' ? (
          <Text role="heading" variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
        ) : (
          title
        )}
      </Row>
      <Row justify="flex-end" style={styles.side}>
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_HEIGHT.bar, paddingHorizontal: SPACE.sm },
  side: { minWidth: MIN_HEIGHT.control },
});
