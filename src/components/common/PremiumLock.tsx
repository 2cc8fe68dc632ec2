import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { PremiumFeature } from '../../navigation/types';
import { createStyles, radii, spacing } from '../../styles';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { LinkCard } from './LinkCard';
import { Row } from './Row';
import { Text } from './Text';

interface PremiumLockProps {
  feature?: PremiumFeature;
  title?: string;
  /** What the feature gives the rider. */
  description: string;
  layout?: 'card' | 'screen';
}

/** Stands in for a premium feature and leads to Paywall. */
export function PremiumLock({ feature, title, description, layout = 'card' }: PremiumLockProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = () => navigation.navigate('Paywall', { feature });
  const sharedProps = {
    icon: 'crown-outline',
    title: title ?? t('premium.title'),
    testID: 'premium-lock',
  } as const;
  return layout === 'card' ? (
    <LinkCard {...sharedProps} description={description} onPress={openPaywall} />
  ) : (
    <EmptyState
      {...sharedProps}
      message={description}
      action={{ label: t('premium.seePlans'), onPress: openPaywall, testID: 'see-plans' }}
    />
  );
}

/** Marks a row or an option that a free rider cannot use. */
export function PremiumTag() {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={useStyles().tag}>
      <Icon name="crown-outline" size={14} color="primary" />
      <Text variant="captionStrong" color="primary">
        {t('premium.name')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.brandSurface,
  },
}));
