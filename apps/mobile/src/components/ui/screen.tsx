import { StatusBar } from 'expo-status-bar';
import type { ReactNode, Ref } from 'react';
import {
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_READING_WIDTH } from '@/constants/layout';
import { COLORS, SPACE } from '@/constants/theme';
import { ColorsContext, useColors } from '@/hooks/use-colors';
import { usePageTitle } from '@/hooks/use-page-title';

interface ScreenProps {
  /** The title of the browser tab. */
  title: string;
  /** Lets the content draw under the status bar. */
  isEdgeToEdge?: boolean;
  children?: ReactNode;
}

export function Screen({ title, isEdgeToEdge, children }: ScreenProps): ReactNode {
  usePageTitle(title);
  const { top } = useSafeAreaInsets();
  const style = { backgroundColor: useColors().page, paddingTop: isEdgeToEdge ? 0 : top };
  return <View style={[styles.screen, style]}>{children}</View>;
}

/** A screen that is dark in every theme, for the camera and full-screen photos. */
export function DarkScreen(props: ScreenProps): ReactNode {
  return (
    <ColorsContext value={COLORS.dark}>
      <StatusBar style="light" />
      <Screen {...props} />
    </ColorsContext>
  );
}

interface ContentWidthProps {
  maxWidth?: number;
}

interface ScreenBodyProps extends ScrollViewProps, ContentWidthProps {
  ref?: Ref<ScrollView>;
  /** Scrolls the focused input, with its hint or error, above the keyboard. */
  hasInputs?: boolean;
}

/** A screen's scrolling content: one centered column that ends above the home indicator. */
export function ScreenBody({
  maxWidth = MAX_READING_WIDTH,
  ref,
  hasInputs,
  contentContainerStyle,
  ...props
}: ScreenBodyProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.xl;
  const scrollProps: ScrollViewProps = {
    // In a browser, only a focusable container can be scrolled with the keyboard.
    tabIndex: Platform.OS === 'web' ? 0 : undefined,
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [
      styles.column,
      styles.body,
      { maxWidth, paddingBottom },
      contentContainerStyle,
    ],
    ...props,
  };
  return hasInputs ? (
    <KeyboardAwareScrollView bottomOffset={2 * SPACE.xxl} {...scrollProps} />
  ) : (
    <ScrollView ref={ref} {...scrollProps} />
  );
}

/** Controls that stay below a screen's scrolling content. */
export function ScreenFooter({
  maxWidth = MAX_READING_WIDTH,
  ...props
}: ViewProps & ContentWidthProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACE.md);
  return <View style={[styles.column, styles.footer, { maxWidth, paddingBottom }]} {...props} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { width: '100%', alignSelf: 'center', paddingHorizontal: SPACE.lg },
  body: { flexGrow: 1, gap: SPACE.lg },
  footer: { gap: SPACE.xs, paddingTop: SPACE.sm },
});
