import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaBanner } from '../components/analysis/QuotaBanner';
import { Button, IconText, OfflineBanner, Screen, TextField } from '../components/common';
import { WikilocStep } from '../components/import/WikilocStep';
import { useFilePicker } from '../hooks/useFilePicker';
import { useIsOnline } from '../hooks/useIsOnline';
import { useWikilocSteps } from '../hooks/useWikilocSteps';
import type { ScreenProps } from '../navigation/types';
import { spacing } from '../styles';

export function WikilocImportScreen(props: ScreenProps<'WikilocImport'>) {
  const { t } = useTranslation(['import', 'common']);
  const { text, changeText, linkFault, stepNumber, submitLink } = useWikilocSteps(props);
  const { pickFile, isPicking } = useFilePicker();
  const offlineProps = useIsOnline()
    ? undefined
    : ({ label: t('wikiloc.save'), icon: 'bookmark-outline' } as const);
  const openButton = { onPress: submitLink, testID: 'wikiloc-open-button', ...offlineProps };
  const pickButton = { onPress: pickFile, isLoading: isPicking, testID: 'wikiloc-pick-button' };

  return (
    <Screen
      title={t('common:screens.wikilocImport')}
      footer={
        stepNumber === 3 ? (
          <>
            <Button label={t('wikiloc.pickFile')} icon="file-download-outline" {...pickButton} />
            <Button label={t('wikiloc.openAgain')} variant="link" {...openButton} />
          </>
        ) : (
          <>
            <Button label={t('wikiloc.open')} icon="open-in-new" {...openButton} />
            <Button label={t('wikiloc.hasFile')} variant="link" {...pickButton} />
          </>
        )
      }
      testID="wikiloc-import-screen"
    >
      <OfflineBanner message={t('wikiloc.offline')} />
      <QuotaBanner />
      <View style={styles.steps}>
        <WikilocStep number={1} currentNumber={stepNumber} title={t('wikiloc.link.title')}>
          <TextField
            label={t('wikiloc.link.label')}
            placeholder={t('wikiloc.link.placeholder')}
            hint={stepNumber === 1 ? t('wikiloc.link.hint') : undefined}
            error={linkFault && t(`wikiloc.link.${linkFault}`)}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={submitLink}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="go"
            inputMode="url"
            selectTextOnFocus
            testID="wikiloc-link-input"
          />
          {stepNumber > 1 && (
            <IconText icon="check-circle" color="link">
              {t('wikiloc.link.recognised')}
            </IconText>
          )}
        </WikilocStep>
        <WikilocStep
          number={2}
          currentNumber={stepNumber}
          title={t('wikiloc.download.title')}
          description={t('wikiloc.download.description')}
        />
        <WikilocStep
          number={3}
          currentNumber={stepNumber}
          title={t('wikiloc.return.title')}
          description={t('wikiloc.return.description')}
          isLast
        />
      </View>
      <IconText icon="information-outline">{t('wikiloc.reason')}</IconText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { flexGrow: 1, paddingVertical: spacing.sm },
});
