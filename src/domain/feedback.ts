export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export const FEEDBACK_MAX_LENGTH = 1000;

/** Change this with the wording of `privacy.feedback.consent` in the translations. */
export const FEEDBACK_CONSENT_VERSION = 'feedback-1';

export interface Feedback {
  rating: Rating;
  text: string;
}
