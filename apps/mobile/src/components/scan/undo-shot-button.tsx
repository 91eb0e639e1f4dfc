import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CoverImage } from '@/components/comic/cover-image';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { queryComic } from '@/data/comics/comic-repository';
import { useColors } from '@/hooks/use-colors';
import { useLiveQuery } from '@/hooks/use-live-query';
import type { LotShots } from '@/hooks/use-lot-shots';

/** The last shot's thumbnail and number. A tap deletes that shot. */
export function UndoShotButton({ lot }: { lot: LotShots }): ReactNode {
  const { badge, control } = useColors();
  const lastShot = lot.shots.at(-1);
  const [comicId, setComicId] = useState<string | null>(null);
  const comic = useLiveQuery(comicId ? queryComic(comicId) : null);

  useEffect(() => void lastShot?.then(setComicId), [lastShot]);

  if (!lastShot) return null;
  return (
    <Touchable
      label={`Undo shot ${lot.shots.length}`}
      onPress={lot.undoLastShot}
      style={[styles.button, { borderColor: badge, backgroundColor: control }]}
    >
      {comic && <CoverImage photoPath={comic.photoPath} style={styles.cover} />}
      <Row gap="xxs" justify="center" style={[styles.caption, { backgroundColor: badge }]}>
        <Icon icon={Undo2} color="onBadge" size={14} />
        <Text variant="badge" color="onBadge" maxFontSizeMultiplier={1}>
          {lot.shots.length}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 52, height: 76, borderWidth: 2, borderRadius: RADIUS.cover, overflow: 'hidden' },
  cover: { width: '100%', borderRadius: 0 },
  caption: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
