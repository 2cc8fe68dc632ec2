import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { fonts, spacing, useThemeColor } from '../../styles';
import { STRAVA_ORANGE } from '../../styles/stravaColors';
import { Text, Touchable } from '../common';

interface StravaConnectButtonProps {
  isLoading: boolean;
  onPress: () => void;
}

/** Strava's brand rules fix the English wording, the colour and the height. */
export function StravaConnectButton({ isLoading, onPress }: StravaConnectButtonProps) {
  const { t } = useTranslation('import');
  const color = useThemeColor('onFill');
  return (
    <Touchable
      aria-label={t('strava.connect.button')}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.button}
      testID="strava-connect-button"
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Text color={color} align="center" maxFontSizeMultiplier={1.3} style={styles.label}>
          {t('strava.connect.button')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: 6,
    backgroundColor: STRAVA_ORANGE,
  },
  // White on this orange has enough contrast only as large bold text.
  label: { fontFamily: fonts.bold, fontSize: 19, lineHeight: 24 },
});
