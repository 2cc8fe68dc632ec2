import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { User } from '../../lib/api.gen';
import { createStyles, radii, spacing } from '../../styles';
import { calculateLevelProgress } from '../../utils/level';
import { Avatar, Icon, LabelBlock, Row, Text, Touchable } from '../common';
import { DisplayNameSheet } from './DisplayNameSheet';

/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 20;

/** The avatar, the name, which a press edits, and the progress to the next level. */
export function ProfileHeader({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const [isEditingName, setIsEditingName] = useState(false);
  const { percent, remainingXp } = calculateLevelProgress(user);
  const nextLevelText = t('profile.nextLevel', {
    xp: formatNumber(remainingXp),
    level: user.level + 1,
  });

  return (
    <>
      <Touchable
        accessibilityHint={t('profile.editName')}
        onPress={() => setIsEditingName(true)}
        style={styles.identity}
        testID="profile-identity"
      >
        <Row>
          <Avatar rider={user} size={64} />
          <LabelBlock
            title={user.displayName || t('profile.addName')}
            titleVariant={user.displayName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            titleColor={user.displayName ? 'text' : 'link'}
            description={t('profile.level', { level: user.level, xp: formatNumber(user.xp) })}
          />
          <Icon name="pencil-outline" color="textMuted" />
        </Row>
      </Touchable>
      <View
        accessible
        role="progressbar"
        aria-label={nextLevelText}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={styles.progressTrack}>
          <View style={[styles.progressFill, { width: `${percent}%` }]} />
        </View>
        <Text variant="caption" color="textMuted">
          {nextLevelText}
        </Text>
      </View>
      <DisplayNameSheet isOpen={isEditingName} onClose={() => setIsEditingName(false)} />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  identity: { marginTop: spacing.sm },
  progress: { gap: 6 },
  progressTrack: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  progressFill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.track },
}));
