import { View, type ViewProps } from 'react-native';

import { createStyles, radii, spacing } from '../../styles';
import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?: () => void;
  disabled?: boolean;
  isSelected?: boolean;
  isFloating?: boolean;
  hasPadding?: boolean;
}

export function Card({
  onPress,
  disabled,
  isSelected = false,
  isFloating = false,
  hasPadding = true,
  style,
  ...props
}: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    hasPadding && styles.padded,
    isSelected && styles.selected,
    isFloating && styles.floating,
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} disabled={disabled} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  // A ring instead of a thicker border, which would shift the content.
  selected: {
    borderColor: colors.track,
    backgroundColor: colors.selectedSurface,
    boxShadow: `0 0 0 1px ${colors.track}`,
  },
  floating: { boxShadow: shadow },
}));
