import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFollow, useRider, useRiderName, useUpdateBlock } from '../../hooks/useRiders';
import { useUser } from '../../hooks/useUser';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { Rider, RiderReference } from '../../lib/api.gen';
import { radii, spacing } from '../../styles';
import { Avatar, LabelBlock, PillButton, Row, Skeleton, Touchable } from '../common';

/** A link to a rider's profile, with Follow or Unblock unless the rider is the user. */
export function RiderRow({ rider: savedRider }: { rider: Rider }) {
  const { t } = useTranslation('community');
  const { rider, toggleFollow } = useFollow(savedRider);
  const blockUpdate = useUpdateBlock();
  const isUser = useUser().id === rider.id;
  const { isNarrow } = useWindowClass();
  const followIcon = rider.isFollowed ? 'check' : 'plus';
  const description = [
    t('rider.level', { level: rider.level }),
    t('rider.followerCount', { count: rider.followerCount }),
  ].join(' · ');

  return (
    <RiderLink rider={rider} description={description}>
      {rider.isBlocked && (
        <PillButton
          label={t('block.unblock')}
          disabled={blockUpdate.isPending}
          onPress={() => blockUpdate.mutate({ id: rider.id, isBlocked: false })}
          testID="unblock-button"
        />
      )}
      {!rider.isBlocked && !isUser && (
        <PillButton
          icon={isNarrow ? undefined : followIcon}
          label={t(rider.isFollowed ? 'rider.following' : 'rider.follow')}
          accessibilityHint={rider.displayName}
          isHighlighted={!rider.isFollowed}
          onPress={toggleFollow}
          testID="follow-button"
        />
      )}
    </RiderLink>
  );
}

/** Shows the author's name at once, and the rest of the row when their profile has loaded. */
export function AuthorRow({ author }: { author: RiderReference }) {
  const rider = useRider(author.id).data;
  return rider ? <RiderRow rider={rider} /> : <RiderLink rider={author} />;
}

export function RiderRowSkeleton() {
  return (
    <Row>
      <Skeleton width={40} height={40} radius={radii.pill} />
      <View style={styles.skeletonLines}>
        <Skeleton width="45%" />
        <Skeleton width="70%" height={12} />
      </View>
    </Row>
  );
}

interface RiderLinkProps extends PropsWithChildren {
  rider: RiderReference;
  description?: string;
}

function RiderLink({ rider, description, children }: RiderLinkProps) {
  const navigation = useNavigation();
  const name = useRiderName(rider);
  return (
    <Row gap="sm" canWrap testID="rider-row">
      <Touchable
        onPress={() => navigation.navigate('Rider', { riderId: rider.id })}
        style={styles.link}
        testID="rider-link"
      >
        <Row>
          <Avatar rider={rider} />
          <LabelBlock title={name} description={description} />
        </Row>
      </Touchable>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: { flexGrow: 1, flexBasis: 150, justifyContent: 'center' },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
