import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices, type MapViewProps } from '../../services';
import { useTheme } from '../../styles';

/** The map in the current theme. Offline its base is blank, since tiles may not be stored. */
export function BaseMap({ base, ...props }: Omit<MapViewProps, 'isDark'>) {
  const { MapView } = useServices();
  const { isDark } = useTheme();
  const isOnline = useIsOnline();
  return <MapView isDark={isDark} base={isOnline ? base : 'blank'} {...props} />;
}
