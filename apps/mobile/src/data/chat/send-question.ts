import {
  buildChatRequest,
  type ChatMessage,
  chatResponseSchema,
  type DoneComic,
  getUserMessage,
} from '@spinetick/core';
import { randomUUID } from 'expo-crypto';

import { readDatabase, type Topic, writeDatabase } from '@/data/database/database';
import { getServices } from '@/data/services';
import { checkPremium, isPremium } from '@/data/stores/entitlement';

import { countFreeQuestion, selectChat, settleMessage, upsertMessage } from './chat-repository';

/** Resolves with true when the user may ask another question about the comic. */
export async function checkQuestionAccess(comicId: string): Promise<boolean> {
  const hasPremium = await checkPremium();
  const { freeQuestionsLeft } = await readDatabase((sql) => selectChat(sql, comicId));
  return hasPremium || freeQuestionsLeft > 0;
}

/**
 * Stores the question, asks the expert and stores the answer. Only an answered question counts
 * against the free ones. Pass the `messageId` of a failed question to send it again.
 */
export async function sendQuestion(
  comic: DoneComic,
  text: string,
  messageId: string = randomUUID(),
): Promise<void> {
  const topics: Topic[] = [`chat:${comic.id}`];
  const isFree = !isPremium();
  const createMessage = (fields: Omit<ChatMessage, 'comicId' | 'createdAt'>): ChatMessage => ({
    ...fields,
    comicId: comic.id,
    createdAt: new Date().toISOString(),
  });

  const { messages } = await writeDatabase(topics, async (sql) => {
    await upsertMessage(
      sql,
      createMessage({ id: messageId, role: 'user', text, state: 'sending' }),
    );
    return selectChat(sql, comic.id);
  });

  try {
    const response = await getServices().backend.chat(buildChatRequest(comic, messages, text));
    const answer = createMessage({
      id: randomUUID(),
      role: 'assistant',
      text: chatResponseSchema.parse(response).text,
      state: 'sent',
    });
    await writeDatabase(topics, async (sql) => {
      if (!(await settleMessage(sql, messageId, 'sent'))) return;
      await upsertMessage(sql, answer);
      if (isFree) await countFreeQuestion(sql, comic.id);
    });
  } catch (error) {
    const errorMessage = getUserMessage(error, 'The expert’s answer didn’t arrive.');
    await writeDatabase(topics, (sql) => settleMessage(sql, messageId, 'failed', errorMessage));
  }
}
