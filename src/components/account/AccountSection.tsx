import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDownloadUserData } from '../../hooks/useAccount';
import { useOfflineRowProps } from '../../hooks/useIsOnline';
import type { User } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { SignOutSheet } from '../auth/SignOutSheet';
import { Button, ListGroup, ListRow, Row, SectionTitle } from '../common';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export function AccountSection({ user }: { user: User }) {
  const { t } = useTranslation(['account', 'common', 'community']);
  const navigation = useNavigation();
  const offlineProps = useOfflineRowProps();
  const download = useDownloadUserData();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SectionTitle title={t('profile.account')} />
      <ListGroup>
        <ListRow icon="email-outline" title={t('profile.email')} description={user.email} />
        {user.role === 'moderator' && (
          <ListRow
            icon="flag-outline"
            title={t('common:screens.reports')}
            onPress={() => navigation.navigate('Reports')}
            testID="reports-row"
          />
        )}
        <ListRow
          icon="account-cancel-outline"
          title={t('community:riderList.blocked.title')}
          onPress={() => navigation.navigate('RiderList', { riderId: user.id, kind: 'blocked' })}
          testID="blocked-riders-row"
        />
        <ListRow
          icon="tray-arrow-down"
          title={t('download.title')}
          description={download.isPending ? t('download.preparing') : undefined}
          accessory={null}
          disabled={download.isPending}
          onPress={() => download.mutate()}
          testID="download-data-row"
          {...offlineProps}
        />
        <ListRow
          icon="information-outline"
          title={t('common:screens.about')}
          onPress={() => navigation.navigate('About')}
          testID="about-row"
        />
      </ListGroup>
      <Row canWrap style={styles.links}>
        <Button
          label={t('profile.signOut')}
          variant="link"
          onPress={() => setOpenSheet('signOut')}
          testID="sign-out-button"
        />
        <Button
          label={t('deletion.action')}
          variant="destructiveLink"
          onPress={() => setOpenSheet('deletion')}
          testID="delete-account-button"
        />
      </Row>
      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isOpen={openSheet === 'deletion'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'space-between', paddingHorizontal: spacing.xs },
});
