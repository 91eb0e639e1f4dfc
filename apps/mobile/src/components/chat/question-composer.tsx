import { useValue } from '@legendapp/state/react';
import { FREE_QUESTION_LIMIT, MAX_QUESTION_LENGTH } from '@spinetick/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { FieldError, Input } from '@/components/ui/text-field';
import { RADIUS, SPACE } from '@/constants/theme';
import { isPremium } from '@/data/stores/entitlement';
import { runAction } from '@/lib/toast';

interface QuestionComposerProps {
  draft: string;
  freeQuestionsLeft: number;
  canSend: boolean;
  onChange: (draft: string) => void;
  onSend: () => Promise<void>;
}

export function QuestionComposer({
  draft,
  freeQuestionsLeft,
  canSend,
  onChange,
  onSend,
}: QuestionComposerProps): ReactNode {
  const hasPremium = useValue(isPremium);
  const { length } = draft.trim();
  const excessLength = length - MAX_QUESTION_LENGTH;
  const isSendable = canSend && length > 0 && excessLength <= 0;

  return (
    <>
      <Row gap="sm" align="flex-end">
        <Input
          label="Question"
          placeholder="Ask about this comic"
          value={draft}
          onChangeText={onChange}
          // A phone's input grows with its text. A browser's does not, and Enter sends there.
          multiline={Platform.OS !== 'web'}
          onSubmitEditing={() => isSendable && runAction(onSend)}
          style={styles.input}
        />
        <IconButton
          label="Send"
          icon={ArrowUp}
          tone="primary"
          disabled={!isSendable}
          onPress={onSend}
        />
      </Row>
      {excessLength > 0 && (
        <FieldError
          message={`A question can have ${MAX_QUESTION_LENGTH.toLocaleString('en-US')} characters. Shorten it by ${excessLength}.`}
        />
      )}
      {!hasPremium && (
        <Text variant="caption" color="muted" align="center">
          {`${freeQuestionsLeft} of ${FREE_QUESTION_LIMIT} free questions left`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, maxHeight: 130, paddingHorizontal: SPACE.lg, borderRadius: RADIUS.sheet },
});
