import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFollow, useRider, useRiderName, useUpdateBlock } from '../../hooks/useRiders';
import { useUser } from '../../hooks/useUser';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { Rider, RiderReference } from '../../lib/api.gen';
import { radii, spacing } from '../../styles';
import { Avatar, LabelBlock, PillButton, Row, Skeleton, Touchable } from '../common';

/** At the default text size. With less room for the link, the button moves to a second line. */
const MIN_LINK_WIDTH = 150;

interface RiderRowProps {
  rider: RiderReference;
  /** Without it, the row has only the name. */
  profile: Rider | undefined;
}

/** A link to a rider's profile, with Follow or Unblock unless the rider is the user. */
export function RiderRow({ rider, profile: savedProfile }: RiderRowProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { rider: profile, toggleFollow } = useFollow(savedProfile);
  const name = useRiderName(rider);
  const blockUpdate = useUpdateBlock();
  const isUser = useUser().id === rider.id;
  const { isNarrow } = useWindowClass();
  const { fontScale } = useWindowDimensions();
  const followIcon = profile?.isFollowed ? 'check' : 'plus';
  const description =
    profile &&
    [
      t('rider.level', { level: profile.level }),
      t('rider.followerCount', { count: profile.followerCount }),
    ].join(' · ');

  return (
    <Row gap="sm" canWrap testID="rider-row">
      <Touchable
        onPress={() => navigation.navigate('Rider', { riderId: rider.id })}
        style={[styles.link, { flexBasis: MIN_LINK_WIDTH * fontScale }]}
        testID="rider-link"
      >
        <Row>
          <Avatar rider={rider} />
          <LabelBlock title={name} description={description} />
        </Row>
      </Touchable>
      {profile?.isBlocked && (
        <PillButton
          label={t('block.unblock')}
          disabled={blockUpdate.isPending}
          onPress={() => blockUpdate.mutate({ id: rider.id, isBlocked: false })}
          testID="unblock-button"
        />
      )}
      {profile && !profile.isBlocked && !isUser && (
        <PillButton
          icon={isNarrow ? undefined : followIcon}
          label={t(profile.isFollowed ? 'rider.following' : 'rider.follow')}
          accessibilityHint={rider.displayName}
          isHighlighted={!profile.isFollowed}
          onPress={toggleFollow}
          testID="follow-button"
        />
      )}
    </Row>
  );
}

/** The row must not remount when the profile loads, since that would cancel a press on it. */
export function AuthorRow({ author }: { author: RiderReference }) {
  return <RiderRow rider={author} profile={useRider(author.id).data} />;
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

const styles = StyleSheet.create({
  link: { flexGrow: 1, justifyContent: 'center' },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
