import * as v from 'valibot';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEFAULT_LANGUAGE, LANGUAGES, selectLanguage } from '../i18n/languages';
import type { BikeType, ExportFormat, Language, Units } from '../lib/api.gen';
import type { Services } from '../services';
import { createPersistOptions, hydrateStore } from './persistence';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const satisfies Units[];
export const BIKE_TYPES = ['road', 'gravel'] as const satisfies BikeType[];
export const EXPORT_FORMATS = ['gpx', 'tcx'] as const satisfies ExportFormat[];
export const WARNING_DISTANCES_M = [0, 200, 500] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type Appearance = (typeof APPEARANCES)[number];

const settingsSchema = v.object({
  language: v.picklist(LANGUAGES),
  units: v.picklist(UNIT_SYSTEMS),
  appearance: v.picklist(APPEARANCES),
  /** That of the last import. */
  bikeType: v.optional(v.picklist(BIKE_TYPES), 'road'),
  exportFormat: v.optional(v.picklist(EXPORT_FORMATS), 'gpx'),
  /** How far before its hazard an exported warning lies. */
  warningDistanceM: v.optional(v.picklist(WARNING_DISTANCES_M), 0),
  /** True from a change on this phone until the server confirms it. */
  hasUnsyncedUnits: v.boolean(),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

const DEFAULT_SETTINGS: Settings = {
  language: DEFAULT_LANGUAGE,
  units: 'metric',
  appearance: 'system',
  bikeType: 'road',
  exportFormat: 'gpx',
  warningDistanceM: 0,
  hasUnsyncedUnits: false,
};

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, createPersistOptions('settings', 1)),
);

export function hydrateSettings({ keyValueStorage, deviceLocale, crashReporter }: Services) {
  return hydrateStore<Settings>(useSettingsStore, {
    storage: keyValueStorage,
    crashReporter,
    schema: settingsSchema,
    defaultState: {
      ...DEFAULT_SETTINGS,
      language: selectLanguage(deviceLocale.getLanguageTags()),
      units: deviceLocale.usesMetricSystem() ? 'metric' : 'imperial',
    },
  });
}

export function setLanguage(language: Language) {
  useSettingsStore.setState({ language });
}

export function setAppearance(appearance: Appearance) {
  useSettingsStore.setState({ appearance });
}

export function setBikeType(bikeType: BikeType) {
  useSettingsStore.setState({ bikeType });
}

export function setExportFormat(exportFormat: ExportFormat) {
  useSettingsStore.setState({ exportFormat });
}

export function setWarningDistance(warningDistanceM: Settings['warningDistanceM']) {
  useSettingsStore.setState({ warningDistanceM });
}

export function setUnits(units: Units) {
  useSettingsStore.setState({ units, hasUnsyncedUnits: true });
}

/** Adopts the account's units, unless a different choice on this phone is still to be sent. */
export function applyAccountUnits(accountUnits: Units) {
  const { units, hasUnsyncedUnits } = useSettingsStore.getState();
  if (!hasUnsyncedUnits || units === accountUnits) {
    useSettingsStore.setState({ units: accountUnits, hasUnsyncedUnits: false });
  }
}
