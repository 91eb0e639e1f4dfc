import { type Analysis, type Backend, BackendError } from '@spinetick/core';

export const NEXT_REPLIES = {
  server: 'From the API server',
  validRecord: 'A fixed valid record',
  notComic: 'Not a comic',
  malformed: 'Malformed, once',
  delayed: 'Delayed by 10 seconds',
  networkError: 'A network error',
};

export type NextReply = keyof typeof NEXT_REPLIES;

const DELAY_MS = 10_000;

const FIXED_RECORD: Omit<Analysis, 'currency'> = {
  series: 'Sample record',
  title: null,
  issueNumber: '1',
  publisher: 'Dev controls',
  coverDate: '1975-06',
  era: 'bronze',
  variant: null,
  features: [],
  characters: [],
  confidence: 0.7,
  conditionLabel: 'Fine',
  grade: 6,
  gradeNotes: 'This fixed record comes from the dev controls. Your photo was not analyzed.',
  valueLow: 10,
  valueHigh: 20,
};

let nextReply: NextReply = 'server';

export function getNextReply(): NextReply {
  return nextReply;
}

/** Applies to the next request only. */
export function setNextReply(reply: NextReply): void {
  nextReply = reply;
}

async function resolveNextReply(
  callServer: () => Promise<unknown>,
  fixedResponses: Partial<Record<NextReply, unknown>>,
): Promise<unknown> {
  const reply = nextReply;
  nextReply = 'server';

  if (reply === 'malformed') return { series: 42 };
  if (reply === 'networkError') {
    throw new BackendError({ code: 'network', message: 'The server couldn’t be reached.' });
  }
  if (reply === 'delayed') await new Promise((resolve) => setTimeout(resolve, DELAY_MS));
  return fixedResponses[reply] ?? callServer();
}

/** Gives the reply that was chosen in the dev controls, and otherwise forwards to `server`. */
export function createStandInBackend(server: Backend): Backend {
  return {
    analyze: (photo) =>
      resolveNextReply(() => server.analyze(photo), {
        validRecord: { ...FIXED_RECORD, currency: photo.currency },
        notComic: { notComic: true },
      }),
    chat: (payload) =>
      resolveNextReply(() => server.chat(payload), {
        validRecord: { text: 'This fixed answer comes from the dev controls.' },
      }),
  };
}
