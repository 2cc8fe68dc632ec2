import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '../../i18n/languages';
import {
  APPEARANCES,
  setAppearance,
  setLanguage,
  setUnits,
  UNIT_SYSTEMS,
  useSettingsStore,
} from '../../stores/settings';
import { ListGroup, SectionTitle } from '../common';
import { StravaSettingsRow } from '../strava/StravaSettingsRow';
import { OptionRow } from './OptionRow';
import { SpeedRow } from './SpeedRow';

export function SettingsSection() {
  const { t } = useTranslation('account');
  const { units, language, appearance } = useSettingsStore();
  return (
    <>
      <SectionTitle title={t('profile.settings')} />
      <ListGroup>
        <SpeedRow bikeType="road" />
        <SpeedRow bikeType="gravel" />
        <OptionRow
          icon="ruler"
          title={t('units.title')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`units.${value}.label`),
            description: t(`units.${value}.description`),
          }))}
          value={units}
          onChange={setUnits}
          testID="units-row"
        />
        <OptionRow
          icon="translate"
          title={t('language.title')}
          options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
          testID="language-row"
        />
        <OptionRow
          icon="theme-light-dark"
          title={t('appearance.title')}
          options={APPEARANCES.map(value => ({ value, label: t(`appearance.${value}`) }))}
          value={appearance}
          onChange={setAppearance}
          testID="appearance-row"
        />
        <StravaSettingsRow />
      </ListGroup>
    </>
  );
}
