import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../styles';
import { Icon, Text } from '../common';

const MARK_SIZE = 28;

interface WikilocStepProps extends PropsWithChildren {
  number: number;
  currentNumber: number;
  title: string;
  description?: string;
  isLast?: boolean;
}

/** One step of a vertical sequence, joined to the next by a line. */
export function WikilocStep({
  number,
  currentNumber,
  title,
  description,
  isLast = false,
  children,
}: WikilocStepProps) {
  const styles = useStyles();
  const isDone = number < currentNumber;
  const isCurrent = number === currentNumber;
  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.mark, isCurrent && styles.currentMark, isDone && styles.done]}>
          {isDone ? (
            <Icon name="check" size={18} color="background" />
          ) : (
            <Text
              variant="secondaryStrong"
              color={isCurrent ? 'onPrimary' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
            >
              {number}
            </Text>
          )}
        </View>
        {!isLast && <View style={[styles.line, isDone && styles.done]} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {description ? <Text color="textMuted">{description}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.skeleton,
    justifyContent: 'center',
    alignItems: 'center',
  },
  currentMark: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  done: { backgroundColor: colors.link },
  content: { flex: 1, gap: spacing.sm, paddingTop: 3 },
  spacedContent: { paddingBottom: spacing.xl },
}));
