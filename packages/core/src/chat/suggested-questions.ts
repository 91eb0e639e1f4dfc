import { getOriginality } from '../editing/comic-value';
import { isKeyFeature } from '../rules/features';
import type { DoneComic } from '../schemas/comic';

interface Suggestion {
  question: string;
  isRelevant: (comic: DoneComic) => boolean;
}

const SUGGESTIONS: Suggestion[] = [
  {
    question: 'How do I tell an original from a reprint?',
    isRelevant: (comic) => ['unconfirmed', 'reprint'].includes(getOriginality(comic)),
  },
  { question: 'Why this grade?', isRelevant: () => true },
  {
    question: 'What makes this a key issue?',
    isRelevant: (comic) => comic.features.some(isKeyFeature),
  },
  {
    question: 'Is a newsstand copy worth more?',
    isRelevant: (comic) => comic.features.includes('newsstand'),
  },
  { question: 'How scarce is this variant?', isRelevant: (comic) => Boolean(comic.variant) },
  { question: 'How do I verify the slab?', isRelevant: (comic) => Boolean(comic.details?.slab) },
  { question: 'Worth having it graded?', isRelevant: (comic) => !comic.details?.slab },
  { question: 'What drives its value?', isRelevant: () => true },
  { question: 'How should I store it?', isRelevant: () => true },
];

const MAX_SUGGESTION_COUNT = 4;

export function suggestQuestions(comic: DoneComic, askedQuestions: string[]): string[] {
  return SUGGESTIONS.filter(({ isRelevant }) => isRelevant(comic))
    .map(({ question }) => question)
    .filter((question) => !askedQuestions.includes(question))
    .slice(0, MAX_SUGGESTION_COUNT);
}
