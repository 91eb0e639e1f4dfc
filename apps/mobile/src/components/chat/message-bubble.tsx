import { stripMarkdown } from '@spinetick/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Spinner } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/theme';
import type { StoredMessage } from '@/data/chat/chat-repository';
import { useColors } from '@/hooks/use-colors';

interface MessageBubbleProps {
  message: StoredMessage;
  canRetry: boolean;
  onRetry: () => Promise<void>;
}

export function MessageBubble({ message, canRetry, onRetry }: MessageBubbleProps): ReactNode {
  const { accent, control } = useColors();
  const isQuestion = message.role === 'user';

  return (
    <Column align={isQuestion ? 'flex-end' : 'flex-start'}>
      <View style={[styles.bubble, { backgroundColor: isQuestion ? accent : control }]}>
        <Text selectable color={isQuestion ? 'onAccent' : 'text'}>
          {isQuestion ? message.text : stripMarkdown(message.text)}
        </Text>
      </View>
      {message.state === 'failed' && (
        <Row style={styles.failure}>
          <Text role="alert" variant="caption" color="destructive" align="right">
            {`Not sent. ${message.errorMessage ?? ''}`}
          </Text>
          <Button label="Retry" tone="link" size="small" disabled={!canRetry} onPress={onRetry} />
        </Row>
      )}
    </Column>
  );
}

export function TypingIndicator(): ReactNode {
  return (
    <Row gap="sm" style={[styles.bubble, styles.typing, { backgroundColor: useColors().control }]}>
      <Spinner />
      <Text variant="detail" color="muted">
        The expert is typing…
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: SPACE.md + SPACE.xxs,
    paddingVertical: SPACE.sm + SPACE.xxs,
    borderRadius: RADIUS.panel,
  },
  typing: { alignSelf: 'flex-start' },
  failure: { maxWidth: '100%' },
});
