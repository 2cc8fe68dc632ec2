import type { HexColor } from './theme';

/** Fills under `onFill`. They are cool, because warm colours mean hazards. */
const AVATAR_COLORS = ['#0B5D59', '#2F5D8C', '#5A4B9C', '#3B6B45', '#4A5B68'] as const;

/** The same `displayName` always gets the same colour. */
export function getAvatarColor(displayName: string): HexColor {
  const checksum = Array.from(displayName).reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return AVATAR_COLORS[checksum % AVATAR_COLORS.length] ?? AVATAR_COLORS[0];
}
