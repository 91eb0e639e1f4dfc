import { useValue } from '@legendapp/state/react';
import { usePathname } from 'expo-router';
import { Fragment, type ReactNode, useEffect } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/use-colors';
import { dismissOverlay, overlay$ } from '@/lib/overlay';

import { ToastOutlet } from './toast-outlet';

/** Renders the open sheet or dialog, and the toast above it. */
export function OverlayOutlet(): ReactNode {
  const overlay = useValue(overlay$);
  const { scrim } = useColors();
  const { top } = useSafeAreaInsets();
  const pathname = usePathname();

  // The browser's Back button changes the screen under an overlay.
  useEffect(() => dismissOverlay, [pathname]);

  if (!overlay) return <ToastOutlet />;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={overlay.element.props.title}
      onRequestClose={dismissOverlay}
    >
      <GestureHandlerRootView>
        <KeyboardAvoidingView behavior="padding" style={[styles.content, { paddingTop: top }]}>
          <View
            aria-hidden
            onStartShouldSetResponder={() => true}
            onResponderRelease={dismissOverlay}
            style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
          />
          <Fragment key={overlay.id}>{overlay.element}</Fragment>
        </KeyboardAvoidingView>
        <ToastOutlet />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
