import { hasTypedValue } from '../editing/comic-value';
import { getCurrentDetails } from '../editing/current-details';
import { isValueOutdated } from '../editing/estimate-staleness';
import { appraisalSchema } from '../schemas/analysis';
import type { AnalysisDetails } from '../schemas/analysis-details';
import { CHAT_HISTORY_LIMIT, type ChatMessage, type ChatRequest } from '../schemas/chat';
import type { DoneComic } from '../schemas/comic';

/** `valueNotes` tells the expert when the value is not a current estimate. */
function buildChatDetails(comic: DoneComic): AnalysisDetails | undefined {
  const details = getCurrentDetails(comic);
  if (!details) return undefined;
  if (hasTypedValue(comic))
    return { ...details, valueNotes: 'The owner entered this value; it is not an estimate.' };
  if (isValueOutdated(comic))
    return {
      ...details,
      valueNotes:
        'This value is out of date: it was estimated before the owner corrected the record.',
    };
  return details;
}

/** Builds the request for `question` from the corrected comic and its latest sent messages. */
export function buildChatRequest(
  comic: DoneComic,
  messages: ChatMessage[],
  question: string,
): ChatRequest {
  return {
    // Parsing drops the fields that must stay on the device, such as `id` and `photoPath`.
    comic: { ...appraisalSchema.parse(comic), details: buildChatDetails(comic) },
    messages: messages
      .filter((message) => message.state === 'sent')
      .slice(-CHAT_HISTORY_LIMIT)
      .map(({ role, text }) => ({ role, text })),
    text: question,
  };
}
