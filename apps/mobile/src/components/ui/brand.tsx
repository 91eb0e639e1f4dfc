import { Image } from 'expo-image';
import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require('../../../assets/images/splash-icon.png')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}

/** The mark on yellow halftone dots. It extends under the status bar. */
export function BrandBanner({ height }: { height: number }): ReactNode {
  const { highlight, onBadge } = useColors();
  const { top } = useSafeAreaInsets();
  const patternId = useId();

  return (
    <View
      aria-hidden
      style={[styles.banner, { height: height + top, paddingTop: top, backgroundColor: highlight }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern id={patternId} width={12} height={12} patternUnits="userSpaceOnUse">
              <Circle cx={6} cy={6} r={2.4} fill={onBadge} opacity={0.16} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      <BrandMark size={Math.min(112, height * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', justifyContent: 'center' },
});
