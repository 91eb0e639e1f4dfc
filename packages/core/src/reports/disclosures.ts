export const SHORT_DISCLAIMER = 'AI estimate, not an appraisal';

export const ESTIMATE_DISCLAIMER =
  'Grades and values are AI estimates from one photo, not professional appraisals.';

export const INDEPENDENCE_STATEMENT =
  'Spinetick is independent of every grading company, marketplace and publisher.';

export const PRIVACY_STATEMENT =
  'Photos and questions are sent for analysis and not kept. No account, no ads, no analytics.';
