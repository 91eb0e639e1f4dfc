import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { playLightHaptic } from '@/lib/haptics';

interface ShutterButtonProps {
  isCameraReady: boolean;
  onCapture: () => Promise<void>;
}

export function ShutterButton({ isCameraReady, onCapture }: ShutterButtonProps): ReactNode {
  const { text } = useColors();
  const [isCapturing, setIsCapturing] = useState(false);

  function handlePress(): Promise<void> {
    void playLightHaptic();
    setIsCapturing(true);
    return onCapture().finally(() => setIsCapturing(false));
  }

  return (
    <Touchable
      label="Take photo"
      disabled={!isCameraReady || isCapturing}
      onPress={handlePress}
      style={[styles.ring, { borderColor: text }]}
    >
      <View style={[styles.disc, { backgroundColor: text }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 78, height: 78, padding: SPACE.xs, borderWidth: 4, borderRadius: RADIUS.full },
  disc: { flex: 1, borderRadius: RADIUS.full },
});
