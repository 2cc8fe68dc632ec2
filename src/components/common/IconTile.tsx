import { View } from 'react-native';

import { createStyles, radii, sizes } from '../../styles';
import { Icon, type IconName } from './Icon';

export function IconTile({ icon }: { icon: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color="link" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.input,
    backgroundColor: colors.selectedSurface,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
