import { View } from 'react-native';

import { createStyles, spacing } from '../../styles';
import { Button, type ButtonProps } from './Button';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { LabelBlock } from './LabelBlock';
import { Row } from './Row';

const ICON_COLORS = { neutral: 'textMuted', accent: 'link', warning: 'warning' } as const;

export interface BannerProps extends Pick<CardProps, 'isFloating' | 'style' | 'testID'> {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: keyof typeof ICON_COLORS;
  /** A link under the message. */
  action?: ButtonProps;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  action,
  style,
  ...cardProps
}: BannerProps) {
  const styles = useStyles();
  return (
    <Card style={[tone !== 'neutral' && styles[tone], style]} {...cardProps}>
      <Row style={action && styles.topAligned}>
        <Icon name={icon} size={22} color={ICON_COLORS[tone]} />
        <View style={styles.content}>
          <LabelBlock title={title} description={message} />
          {action && <Button variant="link" labelAlign="left" style={styles.action} {...action} />}
        </View>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  accent: { borderColor: colors.selectedSurface, backgroundColor: colors.selectedSurface },
  warning: { borderColor: colors.warningSurface, backgroundColor: colors.warningSurface },
  topAligned: { alignItems: 'flex-start' },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    paddingVertical: spacing.sm,
    marginTop: -4,
    marginBottom: -10,
  },
}));
