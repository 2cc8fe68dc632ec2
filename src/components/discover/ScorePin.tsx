import { View } from 'react-native';

import { createStyles, radii, useTheme } from '../../styles';
import { getScoreLevel } from '../../utils/score';
import { Text } from '../common';
import { PinFrame } from '../map/PinFrame';

interface ScorePinProps {
  score: number | null;
  routeCount: number;
  isSelected: boolean;
}

export function ScorePin({ score, routeCount, isSelected }: ScorePinProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().scoreColors[getScoreLevel(score)];
  return (
    <PinFrame count={routeCount} haloColor={isSelected ? backgroundColor : undefined}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Text variant="bodyStrong" color="onFill" allowFontScaling={false}>
          {score ?? '?'}
        </Text>
      </View>
    </PinFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
  },
}));
