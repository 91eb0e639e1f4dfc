import type { IssueIdentity } from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/constants/theme';

interface ComicNameProps {
  comic: IssueIdentity;
  variant: TextVariant;
}

/** "Series #issue" on one line. A long series is truncated; the issue number never is. */
export function ComicName({ comic, variant }: ComicNameProps): ReactNode {
  return (
    <Row>
      <Text variant={variant} numberOfLines={1}>
        {comic.series}
      </Text>
      <Text variant={variant} style={styles.issueNumber}>{` #${comic.issueNumber}`}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  issueNumber: { flexShrink: 0 },
});
