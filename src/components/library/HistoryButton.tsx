import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton, PillButton } from '../common';

/** Up to this window width, divided by the text scale, the label would crowd the screen's title. */
const MAX_ICON_ONLY_WIDTH = 320;

export function HistoryButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const Button = width / fontScale > MAX_ICON_ONLY_WIDTH ? PillButton : IconButton;
  return (
    <Button
      label={t('screens.history')}
      icon="history"
      onPress={() => navigation.navigate('History')}
      testID="history-button"
    />
  );
}
