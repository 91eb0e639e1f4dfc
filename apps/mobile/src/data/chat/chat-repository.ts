import { type ChatMessage, countFreeQuestionsLeft } from '@spinetick/core';

import { insertRows, type Table, toJsonRows } from '@/data/database/bulk-insert';
import type { LiveQuery } from '@/data/database/live-query';
import { selectNumber, type Sql } from '@/data/database/sql';

export interface StoredMessage extends ChatMessage {
  /** Why sending failed. It is not exported. */
  errorMessage?: string | null;
}

export interface Chat {
  messages: StoredMessage[];
  freeQuestionsLeft: number;
}

export const CHAT_MESSAGE_FIELDS = ['id', 'comicId', 'role', 'text', 'createdAt', 'state'];

export const CHAT_MESSAGES_TABLE: Table = {
  name: 'chatMessages',
  columns: [...CHAT_MESSAGE_FIELDS, 'errorMessage'],
};

export async function selectChat(sql: Sql, comicId: string): Promise<Chat> {
  const messages = await sql.getAllAsync<StoredMessage>(
    'SELECT * FROM chatMessages WHERE comicId = ? ORDER BY createdAt, rowid',
    [comicId],
  );
  const questionsUsed = await selectNumber(
    sql,
    'SELECT questionsUsed AS value FROM questionUsage WHERE comicId = ?',
    [comicId],
  );
  return { messages, freeQuestionsLeft: countFreeQuestionsLeft(questionsUsed) };
}

export async function upsertMessage(sql: Sql, message: StoredMessage): Promise<void> {
  await insertRows(sql, CHAT_MESSAGES_TABLE, toJsonRows([message]), 'update');
}

/** Ends the `sending` state of a message. Resolves with false when it is no longer in that state. */
export async function settleMessage(
  sql: Sql,
  messageId: string,
  state: 'sent' | 'failed',
  errorMessage: string | null = null,
): Promise<boolean> {
  const { changes } = await sql.runAsync(
    "UPDATE chatMessages SET state = ?, errorMessage = ? WHERE id = ? AND state = 'sending'",
    [state, errorMessage, messageId],
  );
  return changes > 0;
}

export async function countFreeQuestion(sql: Sql, comicId: string): Promise<void> {
  await sql.runAsync(
    `INSERT INTO questionUsage (comicId, questionsUsed) VALUES (?, 1)
     ON CONFLICT DO UPDATE SET questionsUsed = questionsUsed + 1`,
    [comicId],
  );
}

export function queryChat(comicId: string): LiveQuery<Chat> {
  return {
    key: `chat:${comicId}`,
    topics: [`chat:${comicId}`],
    load: (sql) => selectChat(sql, comicId),
  };
}
