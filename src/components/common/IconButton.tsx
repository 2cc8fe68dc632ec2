import { createStyles, radii, sizes, type ThemeColor } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  /** `floating` sits over a map. */
  variant?: 'plain' | 'floating' | 'primary';
  color?: ThemeColor;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
      {...props}
    >
      <Icon name={icon} color={color ?? (variant === 'primary' ? 'onPrimary' : 'text')} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  floating: { backgroundColor: colors.raisedSurface, boxShadow: shadow },
  primary: { width: sizes.button, height: sizes.button, backgroundColor: colors.primary },
}));
