import { AccountSection } from '../components/account/AccountSection';
import { ProfileHeader } from '../components/account/ProfileHeader';
import { SettingsSection } from '../components/account/SettingsSection';
import { SubscriptionCard } from '../components/account/SubscriptionCard';
import { OfflineBanner, Screen, useRefreshControl } from '../components/common';
import { ModerationNotices } from '../components/community/ModerationNotices';
import { RiderCounts } from '../components/community/RiderCounts';
import { useProfileRefresh } from '../hooks/useAccount';
import { useUser } from '../hooks/useUser';

export function ProfileScreen() {
  const user = useUser();
  const refreshControl = useRefreshControl(useProfileRefresh());
  return (
    <Screen refreshControl={refreshControl} testID="profile-screen">
      <ProfileHeader user={user} />
      <OfflineBanner />
      <ModerationNotices />
      <RiderCounts riderId={user.id} />
      <SubscriptionCard user={user} />
      <SettingsSection />
      <AccountSection user={user} />
    </Screen>
  );
}
