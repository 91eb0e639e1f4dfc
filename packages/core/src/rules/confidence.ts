export type ConfidenceLevel = 'high' | 'medium' | 'low';

export const MIN_HIGH_CONFIDENCE = 0.8;
export const MIN_MEDIUM_CONFIDENCE = 0.5;

export function getConfidenceLevel(confidence: number): ConfidenceLevel {
  if (confidence >= MIN_HIGH_CONFIDENCE) return 'high';
  if (confidence >= MIN_MEDIUM_CONFIDENCE) return 'medium';
  return 'low';
}
