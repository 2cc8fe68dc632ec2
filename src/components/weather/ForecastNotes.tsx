import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useOpenBrowser } from '../../hooks/useOpenBrowser';
import type { RouteWeather } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { IconText, Touchable } from '../common';

/** Sunrise and sunset, the forecast's age and its credit. */
export function ForecastNotes({ weather, age }: { weather: RouteWeather; age?: string }) {
  const { t } = useTranslation('weather');
  const { formatTime } = useFormatter();
  const { startAt, sunriseAt, sunsetAt, attribution, attributionUrl } = weather;
  return (
    <View style={styles.notes} testID="forecast-notes">
      {sunriseAt && sunsetAt ? (
        <IconText icon="weather-sunset">
          {t(dayjs(sunriseAt).isAfter(startAt, 'day') ? 'nextDaylight' : 'daylight', {
            sunrise: formatTime(sunriseAt),
            sunset: formatTime(sunsetAt),
          })}
        </IconText>
      ) : null}
      {age ? <IconText icon="history">{t('age', { age })}</IconText> : null}
      {attribution ? <Attribution text={attribution} url={attributionUrl} /> : null}
    </View>
  );
}

function Attribution({ text, url }: { text: string; url?: string }) {
  const openBrowser = useOpenBrowser();
  const label = (
    <IconText icon="database-outline" color={url ? 'link' : 'textMuted'}>
      {text}
    </IconText>
  );
  return url ? (
    <Touchable role="link" onPress={() => openBrowser(url)}>
      {label}
    </Touchable>
  ) : (
    label
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.sm },
});
