import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUser } from '../../hooks/useUser';
import type { Route } from '../../lib/api.gen';
import { createStyles, spacing } from '../../styles';
import { BackButton, IconButton, Row, Text } from '../common';
import { ReportSheet } from './ReportSheet';
import { UnpublishSheet } from './UnpublishSheet';

/** Without the status bar. */
export const BAR_HEIGHT = 56;

interface PublicRouteBarProps {
  route: Route;
  /** False while the buttons float over the map. */
  isOpaque: boolean;
}

/** Back, and Report or, on the user's own route, Unpublish. */
export function PublicRouteBar({ route, isOpaque }: PublicRouteBarProps) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isOwnRoute = useUser().id === route.ownerId;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sheetProps = { isOpen: isSheetOpen, onClose: () => setIsSheetOpen(false) };
  const variant = isOpaque ? 'plain' : 'floating';

  return (
    <Row
      gap="xs"
      style={[
        styles.bar,
        isOpaque ? styles.opaque : styles.transparent,
        { height: top + BAR_HEIGHT, paddingTop: top },
      ]}
    >
      <BackButton variant={variant} />
      {isOpaque && (
        <Text variant="routeTitle" numberOfLines={1} style={styles.title}>
          {route.name}
        </Text>
      )}
      <IconButton
        variant={variant}
        icon={isOwnRoute ? 'earth-off' : 'flag-outline'}
        label={t(isOwnRoute ? 'publish.unpublish' : 'report.title.route')}
        onPress={() => setIsSheetOpen(true)}
        testID={isOwnRoute ? 'unpublish-button' : 'report-route-button'}
      />
      {isOwnRoute ? (
        <UnpublishSheet {...sheetProps} routeId={route.id} onUnpublished={navigation.goBack} />
      ) : (
        <ReportSheet {...sheetProps} targetType="route" targetId={route.id} />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
  },
  transparent: { pointerEvents: 'box-none' },
  opaque: {
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.background,
    boxShadow: `0 1px 0 ${colors.border}`,
  },
  title: { flex: 1, fontSize: 18 },
}));
