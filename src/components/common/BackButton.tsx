import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from './IconButton';

export interface BackButtonProps extends Partial<IconButtonProps> {
  kind?: 'back' | 'close';
}

export function BackButton({ kind = 'back', ...props }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      label={t(`actions.${kind}`)}
      onPress={() => navigation.goBack()}
      testID="back-button"
      {...props}
    />
  );
}
