import { formatComicName } from '@spinetick/core';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { DarkScreen } from '@/components/ui/screen';
import { usePhotoUri } from '@/hooks/use-photo-uri';
import { useZoom } from '@/hooks/use-zoom';

import type { ComicProps } from './done-comic-loader';

export function PhotoScreen({ comic }: ComicProps): ReactNode {
  const uri = usePhotoUri(comic.photoPath, 'full');
  const { gesture, zoomStyle, toggleZoom } = useZoom();

  return (
    <DarkScreen title="Photo">
      <Header title="Photo" exitLabel="Close">
        <IconButton label="Zoom" icon={ZoomIn} disabled={!uri} onPress={toggleZoom} />
      </Header>
      {uri === null && (
        <EmptyState
          icon={ImageOff}
          title="No photo"
          message="This comic was imported without its photo."
        />
      )}
      {typeof uri === 'string' && (
        <GestureDetector gesture={gesture}>
          <View style={styles.viewport}>
            <Animated.View style={[styles.content, zoomStyle]}>
              <Image
                source={{ uri }}
                accessible
                accessibilityLabel={`Cover of ${formatComicName(comic)}`}
                contentFit="contain"
                cachePolicy="none"
                allowDownscaling={false}
                style={styles.content}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
