import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { createStyles, radii, spacing } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps {
  label: string;
  icon?: IconName;
  isHighlighted?: boolean;
}

type PillButtonProps = PillProps & Omit<TouchableProps, 'children'>;

/** A static label. */
export function Pill({ label, icon, isHighlighted = false }: PillProps) {
  const styles = useStyles();
  const color = isHighlighted ? 'link' : 'text';
  return (
    <View style={[styles.pill, isHighlighted && styles.highlighted]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** A small button whose touch target is taller than its pill. */
export function PillButton({ label, icon, isHighlighted, style, ...props }: PillButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...props}>
      <Pill label={label} icon={icon} isHighlighted={isHighlighted} />
    </Touchable>
  );
}

/** A filter that is on or off. */
export function Chip({ isSelected, ...props }: PillButtonProps & { isSelected: boolean }) {
  return <PillButton aria-selected={isSelected} isHighlighted={isSelected} {...props} />;
}

/** Scrolls from edge to edge, so its parent must have the screen's horizontal padding. */
export function ChipRow({ style, ...props }: ScrollViewProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
  },
  highlighted: { borderColor: colors.track, backgroundColor: colors.selectedSurface },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.screen },
}));
