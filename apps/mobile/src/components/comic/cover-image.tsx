import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { COVER_ASPECT_RATIO } from '@/constants/layout';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { type PhotoSize, usePhotoUri } from '@/hooks/use-photo-uri';
import { clamp } from '@/lib/geometry';

interface CoverImageProps {
  photoPath: string;
  /** A thumbnail is cropped to 2:3. A full photo is shown whole, in its own aspect ratio. */
  size?: PhotoSize;
  /** The accessible name. Without it the image is decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  /** Badges and pins, positioned over the image. */
  children?: ReactNode;
}

export function CoverImage({
  photoPath,
  size = 'thumbnail',
  label = '',
  style,
  children,
}: CoverImageProps): ReactNode {
  const uri = usePhotoUri(photoPath, size);
  const [aspectRatio, setAspectRatio] = useState(COVER_ASPECT_RATIO);
  const isFullSize = size === 'full';

  return (
    <View style={[styles.cover, { aspectRatio, backgroundColor: useColors().control }, style]}>
      {uri === null && <Icon icon={ImageOff} color="muted" />}
      {typeof uri === 'string' && (
        <Image
          source={{ uri }}
          accessible={label !== ''}
          accessibilityLabel={label}
          contentFit={isFullSize ? 'contain' : 'cover'}
          // A disk cache would keep a copy of the photo after its comic is deleted.
          cachePolicy="memory"
          onLoad={
            isFullSize
              ? ({ source }) => setAspectRatio(clamp(source.width / source.height, 0.5, 2))
              : undefined
          }
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.cover,
    overflow: 'hidden',
  },
});
