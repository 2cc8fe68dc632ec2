const SCORES = [1, 2, 3, 4, 5] as const;

export const MAX_SCORE = 5;

/** The key of a score's colour and risk label. */
export type ScoreLevel = (typeof SCORES)[number] | 'none';

export function getScoreLevel(score: number | null): ScoreLevel {
  return SCORES.find(level => level === score) ?? 'none';
}
