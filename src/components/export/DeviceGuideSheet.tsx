import { useTranslation } from 'react-i18next';

import { Button, Card, IconText, LabelBlock, Sheet, type SheetProps } from '../common';

const DEVICE_BRANDS = ['garmin', 'wahoo', 'karoo'] as const;

export function DeviceGuideSheet({ isOpen, onClose }: Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation(['export', 'common']);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('guide.title')} testID="device-guide-sheet">
      {DEVICE_BRANDS.map(brand => (
        <Card key={brand}>
          <LabelBlock title={t(`guide.${brand}.name`)} description={t(`guide.${brand}.steps`)} />
        </Card>
      ))}
      <IconText icon="alert-circle-outline" color="warning">
        {t('guide.caveat')}
      </IconText>
      <Button
        variant="secondary"
        label={t('common:actions.back')}
        onPress={onClose}
        testID="device-guide-back"
      />
    </Sheet>
  );
}
