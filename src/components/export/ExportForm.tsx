import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRouteExport } from '../../hooks/useRouteExport';
import type { Analysis } from '../../lib/api.gen';
import {
  EXPORT_FORMATS,
  setExportFormat,
  setWarningDistance,
  useSettingsStore,
  WARNING_DISTANCES_M,
} from '../../stores/settings';
import { spacing } from '../../styles';
import { Button, OfflineBanner, OptionCard, SegmentedControl, Text } from '../common';
import { ExportNotes } from './ExportNotes';

interface ExportFormProps {
  routeId: string;
  analysis: Analysis;
  onOpenGuide: () => void;
  onShared: () => void;
}

export function ExportForm({ routeId, analysis, onOpenGuide, onShared }: ExportFormProps) {
  const { t } = useTranslation('export');
  // In feet for imperial riders: `formatDistance` would mix feet and miles in one control.
  const { formatElevation } = useFormatter();
  const isOnline = useIsOnline();
  const format = useSettingsStore(settings => settings.exportFormat);
  const warningDistanceM = useSettingsStore(settings => settings.warningDistanceM);
  const { exportRoute, isExporting } = useRouteExport(routeId, onShared);

  return (
    <>
      <View role="radiogroup" aria-label={t('format.label')} style={styles.group}>
        {EXPORT_FORMATS.map(option => (
          <OptionCard
            key={option}
            title={t(`format.${option}.title`)}
            description={t(`format.${option}.description`)}
            isSelected={option === format}
            onPress={() => setExportFormat(option)}
            testID={`export-format-${option}`}
          />
        ))}
      </View>
      {analysis.hazardCount > 0 && (
        <View style={styles.group}>
          <Text variant="bodyStrong">{t('warningDistance.label')}</Text>
          <SegmentedControl
            label={t('warningDistance.label')}
            options={WARNING_DISTANCES_M.map(value => ({
              value,
              label: value === 0 ? t('warningDistance.atHazard') : formatElevation(value),
            }))}
            value={warningDistanceM}
            onChange={setWarningDistance}
            testID="warning-distance"
          />
        </View>
      )}
      <ExportNotes analysis={analysis} />
      <Button
        variant="link"
        icon="help-circle-outline"
        label={t('guide.open')}
        onPress={onOpenGuide}
        style={styles.guideLink}
        testID="device-guide-button"
      />
      <OfflineBanner message={t('offline')} />
      <Button
        icon="tray-arrow-up"
        label={t('share')}
        disabled={!isOnline}
        isLoading={isExporting}
        onPress={() => exportRoute({ format, warningDistanceM })}
        testID="share-file-button"
      />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  guideLink: { justifyContent: 'flex-start', marginVertical: -spacing.xs },
});
