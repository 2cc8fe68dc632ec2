import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { User } from '../../lib/api.gen';
import { createStyles } from '../../styles';
import { Card, Icon, Row, Text } from '../common';
import { useEntitlementLabels } from './useEntitlementLabels';

export function SubscriptionCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { title, description } = useEntitlementLabels(user);
  const isSubscribed = user.entitlement === 'premium';
  return (
    <Card
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}
      testID="subscription-card"
    >
      <Row>
        <Icon name={isSubscribed ? 'crown' : 'crown-outline'} color="primary" />
        <Row gap="xs" canWrap style={styles.content}>
          <View style={styles.labels}>
            <Text variant="bodyStrong" color="onFill">
              {title}
            </Text>
            <Text variant="secondary" color="onFill">
              {description}
            </Text>
          </View>
          {!isSubscribed && (
            <Text variant="bodyStrong" color="primary">
              {t('premium.seePlans')}
            </Text>
          )}
        </Row>
        {isSubscribed && <Icon name="chevron-right" color="primary" />}
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderColor: colors.brandSurface, backgroundColor: colors.brandSurface },
  content: { flex: 1 },
  labels: { flexGrow: 1, flexShrink: 1 },
}));
