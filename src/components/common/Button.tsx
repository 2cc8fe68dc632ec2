import { ActivityIndicator } from 'react-native';

import { createStyles, radii, sizes, spacing, useThemeColor, type ColorName } from '../../styles';
import { Icon, type IconName } from './Icon';
import { Text, type TextVariant } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_STYLES = {
  primary: { variant: 'heading', color: 'onPrimary' },
  secondary: { variant: 'heading', color: 'text' },
  destructive: { variant: 'heading', color: 'onFill' },
  link: { variant: 'bodyStrong', color: 'link' },
  destructiveLink: { variant: 'bodyStrong', color: 'danger' },
} satisfies Record<string, { variant: TextVariant; color: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_STYLES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Adds a shadow, for a button over a list or a map. */
  isFloating?: boolean;
  /** Aligns a label that wraps. Defaults to `left` for a link with an icon, else `center`. */
  labelAlign?: 'left' | 'center';
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isFloating = false,
  labelAlign,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const styles = useStyles();
  const labelStyle = LABEL_STYLES[variant];
  const color = useThemeColor(labelStyle.color);
  const isLink = variant === 'link' || variant === 'destructiveLink';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        !isLink && [styles.pill, styles[variant]],
        isFloating && styles.floating,
        isLoading && styles.loading,
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <Text
        {...labelStyle}
        align={labelAlign ?? (isLink && icon ? 'left' : 'center')}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  button: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  pill: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.raisedSurface },
  destructive: { backgroundColor: colors.dangerFill },
  floating: { paddingHorizontal: spacing.xl, boxShadow: shadow },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
}));
