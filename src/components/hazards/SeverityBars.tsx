import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Hazard } from '../../lib/api.gen';
import { createStyles, useTheme } from '../../styles';

const SEVERITIES = [1, 2, 3] as const;
const BAR_HEIGHT_STEP = 4;

export function SeverityBars({ type, severity }: Pick<Hazard, 'type' | 'severity'>) {
  const { t } = useTranslation('score');
  const styles = useStyles();
  const backgroundColor = useTheme().hazardTextColors[type];
  const level = SEVERITIES.find(candidate => candidate === severity) ?? 3;
  return (
    <View accessible role="img" aria-label={t(`severity.${level}`)} style={styles.bars}>
      {SEVERITIES.map(barLevel => (
        <View
          key={barLevel}
          style={[
            styles.bar,
            { height: (barLevel + 1) * BAR_HEIGHT_STEP },
            barLevel <= level && { backgroundColor },
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.border },
}));
