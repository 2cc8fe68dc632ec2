import type { User } from '../lib/api.gen';

export function calculateLevelProgress({ xp, levelStartXp, nextLevelXp }: User) {
  return {
    percent: Math.floor((100 * (xp - levelStartXp)) / (nextLevelXp - levelStartXp)),
    remainingXp: nextLevelXp - xp,
  };
}
