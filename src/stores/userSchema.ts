import * as v from 'valibot';

import { LANGUAGES } from '../i18n/languages';
import type { User } from '../lib/api.gen';
import { UNIT_SYSTEMS } from './settings';

/** The annotation fails to compile when the API's user gains a required field. */
export const userSchema: v.GenericSchema<unknown, User> = v.object({
  id: v.string(),
  email: v.string(),
  displayName: v.string(),
  avatarUrl: v.optional(v.string()),
  language: v.picklist(LANGUAGES),
  units: v.picklist(UNIT_SYSTEMS),
  roadSpeedKmh: v.number(),
  gravelSpeedKmh: v.number(),
  appliedPace: v.object({ roadSpeedKmh: v.number(), gravelSpeedKmh: v.number() }),
  trialStartedAt: v.string(),
  trialEndsAt: v.string(),
  entitlement: v.picklist(['free', 'trial', 'premium']),
  subscription: v.optional(
    v.object({ plan: v.picklist(['monthly', 'annual', 'granted']), expiresAt: v.string() }),
  ),
  analysesThisMonth: v.number(),
  monthKey: v.string(),
  monthlyAnalysisLimit: v.number(),
  quotaResetsAt: v.string(),
  xp: v.number(),
  level: v.number(),
  levelStartXp: v.number(),
  nextLevelXp: v.number(),
  role: v.picklist(['rider', 'moderator']),
  stravaLinked: v.boolean(),
  createdAt: v.string(),
});
