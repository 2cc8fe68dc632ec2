import { getFormatter, type Formatter } from '../i18n/formatter';
import { useSettingsStore } from '../stores/settings';

/** The result keeps its identity until the language or the units change. */
export function useFormatter(): Formatter {
  return useSettingsStore(state => getFormatter(state.language, state.units));
}
