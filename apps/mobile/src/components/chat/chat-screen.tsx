import { useValue } from '@legendapp/state/react';
import { stripMarkdown, suggestQuestions } from '@spinetick/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { ComicProps } from '@/components/comic/done-comic-loader';
import { openPaywall } from '@/components/paywall/open-paywall';
import { Chip, ChipScroller } from '@/components/ui/chip';
import { Column } from '@/components/ui/flex';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen, ScreenBody, ScreenFooter } from '@/components/ui/screen';
import { SPACE } from '@/constants/theme';
import { type Chat, queryChat } from '@/data/chat/chat-repository';
import { checkQuestionAccess, sendQuestion } from '@/data/chat/send-question';
import { isOnline$ } from '@/data/stores/network';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNativeAnnouncement } from '@/hooks/use-native-announcement';

import { ChatIntro } from './chat-intro';
import { MessageBubble, TypingIndicator } from './message-bubble';
import { QuestionComposer } from './question-composer';

function Conversation({ comic, chat }: ComicProps & { chat: Chat }): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const [draft, setDraft] = useState('');
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isOnline = useValue(isOnline$);
  const { messages, freeQuestionsLeft } = chat;
  const latestMessage = messages.at(-1);
  useNativeAnnouncement(
    latestMessage?.role === 'assistant' ? stripMarkdown(latestMessage.text) : undefined,
  );
  const isAwaitingAnswer = messages.some((message) => message.state === 'sending');
  const canSend = isOnline && !isAwaitingAnswer && !isSubmitting;
  const suggestions = suggestQuestions(
    comic,
    messages.map((message) => message.text),
  );

  async function sendQuestionIfAllowed(text: string, messageId?: string): Promise<void> {
    function sendText(): Promise<void> {
      setDraft((currentDraft) => (currentDraft.trim() === text ? '' : currentDraft));
      return sendQuestion(comic, text, messageId);
    }
    if (await checkQuestionAccess(comic.id)) await sendText();
    else openPaywall(sendText);
  }

  function askQuestion(text: string, messageId?: string): Promise<void> {
    setIsSubmitting(true);
    return sendQuestionIfAllowed(text, messageId).finally(() => setIsSubmitting(false));
  }

  function scrollToLatestMessage(): void {
    scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <>
      <ScreenBody
        ref={scrollViewRef}
        onContentSizeChange={scrollToLatestMessage}
        onLayout={scrollToLatestMessage}
        contentContainerStyle={styles.messages}
      >
        <ChatIntro comic={comic} />
        <Column role="log" aria-label="Messages" gap="md">
          {messages.map((message) => (
            <MessageBubble
              key={message.id}
              message={message}
              canRetry={canSend}
              onRetry={() => askQuestion(message.text, message.id)}
            />
          ))}
          {isAwaitingAnswer && <TypingIndicator />}
        </Column>
      </ScreenBody>
      <ScreenFooter>
        {!isOnline && (
          <Notice
            icon={WifiOff}
            tone="caution"
            title="No connection. You can ask again once you are online."
          />
        )}
        {isOnline && draft === '' && (
          <ChipScroller>
            {suggestions.map((question) => (
              <Chip
                key={question}
                label={question}
                disabled={!canSend}
                onPress={() => askQuestion(question)}
              />
            ))}
          </ChipScroller>
        )}
        <QuestionComposer
          draft={draft}
          freeQuestionsLeft={freeQuestionsLeft}
          canSend={canSend}
          onChange={setDraft}
          onSend={() => askQuestion(draft.trim())}
        />
      </ScreenFooter>
    </>
  );
}

export function ChatScreen({ comic }: ComicProps): ReactNode {
  const chat = useLiveQuery(queryChat(comic.id));
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen title="Ask the expert">
        <Header title="Ask the expert" />
        {chat && <Conversation comic={comic} chat={chat} />}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  messages: { paddingBottom: SPACE.sm },
});
