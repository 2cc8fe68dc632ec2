import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { createStyles, sizes } from '../../styles';
import { Button, IconButton, Row, type ButtonProps } from '../common';

/** The window's width, at the default text size, that two labelled buttons need. */
const MIN_LABELLED_WIDTH = 350;

interface RouteFooterProps {
  mainAction?: ButtonProps;
  onRideThrough: () => void;
}

/** Keeps to one row, since a second would take its height from the map. */
export function RouteFooter({ mainAction, onRideThrough }: RouteFooterProps) {
  const { t } = useTranslation('route');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const rideThroughProps = {
    icon: 'play',
    label: t('actions.preview'),
    onPress: onRideThrough,
    testID: 'ride-through-button',
  } as const;
  return (
    <Row gap="sm">
      {mainAction && width / fontScale < MIN_LABELLED_WIDTH ? (
        <IconButton style={styles.compactButton} {...rideThroughProps} />
      ) : (
        <Button variant="secondary" style={styles.secondaryButton} {...rideThroughProps} />
      )}
      {mainAction && <Button style={styles.mainButton} {...mainAction} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  compactButton: {
    width: sizes.button,
    height: sizes.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  secondaryButton: { flexGrow: 1 },
  mainButton: { flexGrow: 2, flexShrink: 1 },
}));
