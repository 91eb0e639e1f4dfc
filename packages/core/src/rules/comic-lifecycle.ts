import { type Analysis, normalizeAppraisal } from '../schemas/analysis';
import type { DoneComic, UnfinishedComic } from '../schemas/comic';

export function createPendingComic(
  scan: Pick<UnfinishedComic, 'id' | 'photoPath' | 'createdAt'>,
): UnfinishedComic {
  return {
    ...scan,
    updatedAt: scan.createdAt,
    status: 'pending',
    userCorrected: false,
    errorMessage: null,
  };
}

/** Returns `comic` with its first result. `completedAt` is an ISO timestamp. */
export function completeComic(
  comic: UnfinishedComic,
  analysis: Analysis,
  completedAt: string,
): DoneComic {
  const { details = null, ...appraisal } = normalizeAppraisal(analysis);
  return {
    ...comic,
    ...appraisal,
    updatedAt: completedAt,
    status: 'done',
    errorMessage: null,
    details,
    estimate: appraisal,
    estimatedAt: completedAt,
    editedFields: [],
    originalityAnswer: null,
  };
}
