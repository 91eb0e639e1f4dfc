import { getCurrentDetails } from '../editing/current-details';
import { appraisalSchema } from '../schemas/analysis';
import { CHAT_HISTORY_LIMIT, type ChatMessage, type ChatRequest } from '../schemas/chat';
import type { DoneComic } from '../schemas/comic';

/** Builds the request for `question` from the corrected comic and its latest sent messages. */
export function buildChatRequest(
  comic: DoneComic,
  messages: ChatMessage[],
  question: string,
): ChatRequest {
  return {
    // Parsing drops the fields that must stay on the device, such as `id` and `photoPath`.
    comic: { ...appraisalSchema.parse(comic), details: getCurrentDetails(comic) ?? undefined },
    messages: messages
      .filter((message) => message.state === 'sent')
      .slice(-CHAT_HISTORY_LIMIT)
      .map(({ role, text }) => ({ role, text })),
    text: question,
  };
}
