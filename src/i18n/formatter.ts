import type { Language, Units } from '../lib/api.gen';
import { createDateFormatter } from './dates';
import { createQuantityFormatter } from './quantities';

export type Formatter = ReturnType<typeof createQuantityFormatter> &
  ReturnType<typeof createDateFormatter>;

const formatterCache: Partial<Record<`${Language}-${Units}`, Formatter>> = {};

export function getFormatter(language: Language, units: Units): Formatter {
  return (formatterCache[`${language}-${units}`] ??= {
    ...createQuantityFormatter(language, units),
    ...createDateFormatter(language),
  });
}
