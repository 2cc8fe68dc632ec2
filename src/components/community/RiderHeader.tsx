import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useFollow, useRiderName } from '../../hooks/useRiders';
import { useUser } from '../../hooks/useUser';
import { NO_BREAK_SPACE } from '../../i18n/quantities';
import type { Rider } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { Avatar, Button, LabelBlock, OfflineBanner, Row, SectionTitle } from '../common';
import { RiderCounts } from './RiderCounts';

/** What a rider's profile shows above their routes. */
export function RiderHeader({ rider: savedRider }: { rider: Rider }) {
  const { t } = useTranslation('community');
  const { formatNumber } = useFormatter();
  const { rider = savedRider, toggleFollow } = useFollow(savedRider);
  const name = useRiderName(rider);
  const isUser = useUser().id === rider.id;

  return (
    <View style={styles.header}>
      <OfflineBanner />
      <Row>
        <Avatar rider={rider} size={64} />
        <LabelBlock
          title={name}
          titleVariant="title"
          description={`${t('rider.level', { level: rider.level })} · ${formatNumber(rider.xp)}${NO_BREAK_SPACE}XP`}
        />
      </Row>
      {!rider.isBlocked && (
        <>
          <RiderCounts riderId={rider.id} linksToRoutes={false} />
          {!isUser && (
            <Button
              variant={rider.isFollowed ? 'secondary' : 'primary'}
              icon={rider.isFollowed ? 'check' : 'plus'}
              label={t(rider.isFollowed ? 'rider.following' : 'rider.follow')}
              onPress={toggleFollow}
              testID="follow-button"
            />
          )}
          {rider.publishedCount > 0 && <SectionTitle title={t('rider.routes')} />}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
