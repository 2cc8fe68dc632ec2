import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices, type MapViewProps } from '../../services';
import { createStyles, useTheme } from '../../styles';

/** The map in the current theme. Offline its base is blank, since tiles may not be stored. */
export function BaseMap({ base, ...props }: Omit<MapViewProps, 'isDark'>) {
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const shownBase = useIsOnline() ? base : 'blank';
  const isUnderStatusBar = Boolean(props.insets?.top);
  return (
    <>
      <MapView isDark={isDark} base={shownBase} {...props} />
      {shownBase === 'satellite' && isUnderStatusBar && <StatusBarBackdrop />}
    </>
  );
}

/** The status bar's icons follow the theme, and would be lost against forest or snow. */
function StatusBarBackdrop() {
  const styles = useStyles();
  return <View style={[styles.backdrop, { height: useSafeAreaInsets().top }]} />;
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    opacity: 0.7,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
