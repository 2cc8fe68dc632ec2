import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HazardCause, HazardType, NoticeKind } from '../../lib/api.gen';
import { createStyles, radii, useTheme } from '../../styles';
import { Icon, type IconName } from '../common';
import { getHazardIconName, NOTICE_ICONS } from './hazardIcons';

const GLYPH_SIZE_RATIO = 0.6;

interface DiscProps {
  size?: number;
  /** Adds the white ring of a pin on a map or a chart. */
  hasRing?: boolean;
}

export function HazardIcon({
  type,
  cause,
  ...discProps
}: DiscProps & { type: HazardType; cause?: HazardCause }) {
  const { t } = useTranslation('score');
  const { hazardColors } = useTheme();
  return (
    <IconDisc
      icon={getHazardIconName(type, cause)}
      color={hazardColors[type]}
      label={t(`hazardType.${type}`)}
      {...discProps}
    />
  );
}

/** Notices are unscored, so they take the colour of an absent score. */
export function NoticeIcon({ kind, ...discProps }: DiscProps & { kind: NoticeKind }) {
  const { t } = useTranslation('score');
  const { scoreColors } = useTheme();
  return (
    <IconDisc
      icon={NOTICE_ICONS[kind]}
      color={scoreColors.none}
      label={t(`noticeKind.${kind}`)}
      {...discProps}
    />
  );
}

function IconDisc({
  icon,
  color,
  label,
  size = 36,
  hasRing = false,
}: DiscProps & { icon: IconName; color: string; label: string }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.disc,
        hasRing && styles.ring,
        { width: size, height: size, backgroundColor: color },
      ]}
    >
      <Icon name={icon} size={Math.round(size * GLYPH_SIZE_RATIO)} color="onFill" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { borderWidth: 2, borderColor: colors.onFill },
}));
