import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useOfflineRowProps } from '../../hooks/useIsOnline';
import { useIsPremium, usePremiumAction } from '../../hooks/usePremium';
import { useUpdateUser, useUser } from '../../hooks/useUser';
import type { BikeType } from '../../lib/api.gen';
import { showToast } from '../../stores/toast';
import { Icon, ListRow, Sheet } from '../common';
import { SpeedForm } from './SpeedForm';

const ICONS = { road: 'bike-fast', gravel: 'terrain' } as const;

/** Edits the speed for one kind of ground. A free rider sees the default that applies instead. */
export function SpeedRow({ bikeType }: { bikeType: BikeType }) {
  const { t } = useTranslation('account');
  const { formatSpeed } = useFormatter();
  const user = useUser();
  const isPremium = useIsPremium();
  const runPremiumAction = usePremiumAction();
  const offlineProps = useOfflineRowProps();
  const userUpdate = useUpdateUser();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const fieldName = `${bikeType}SpeedKmh` as const;
  const title = t(`speed.${bikeType}.title`);
  const speed = formatSpeed(user.appliedPace[fieldName]);
  const storedSpeed = formatSpeed(user[fieldName]);
  const lockedDescription =
    storedSpeed === speed ? t('speed.locked') : t('speed.notApplied', { storedSpeed });

  function saveSpeed(speedKmh: number) {
    userUpdate.mutate(
      { [fieldName]: speedKmh },
      {
        onSuccess() {
          setIsSheetOpen(false);
          showToast({ message: t('speed.saved', { speed: formatSpeed(speedKmh) }) });
        },
      },
    );
  }

  return (
    <>
      <ListRow
        icon={ICONS[bikeType]}
        title={title}
        value={speed}
        {...(isPremium
          ? offlineProps
          : {
              description: lockedDescription,
              accessory: <Icon name="lock-outline" color="textMuted" />,
            })}
        onPress={() => runPremiumAction('pace', () => setIsSheetOpen(true))}
        testID={`${bikeType}-speed-row`}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={title}
        description={t(`speed.${bikeType}.description`)}
        testID="speed-sheet"
      >
        <SpeedForm
          bikeType={bikeType}
          initialSpeedKmh={user[fieldName]}
          isSaving={userUpdate.isPending}
          onSave={saveSpeed}
        />
      </Sheet>
    </>
  );
}
