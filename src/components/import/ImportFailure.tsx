import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { PreviewState } from '../../hooks/useImportPreview';
import { createStyles, radii, spacing } from '../../styles';
import { getCandidateName, type ImportCandidate } from '../../utils/importCandidate';
import { Button, Icon, Text } from '../common';
import { ImportLayout } from './ImportLayout';
import { SourceList } from './SourceList';

interface ImportFailureProps {
  candidate: ImportCandidate;
  state: Extract<PreviewState, { status: 'rejected' | 'failed' }>;
  onChange: () => void;
}

export function ImportFailure({ candidate, state, onChange }: ImportFailureProps) {
  const { t } = useTranslation(['import', 'common']);
  const styles = useStyles();
  const isRejected = state.status === 'rejected';
  const onRetry = isRejected ? undefined : state.onRetry;
  const title = t(isRejected ? 'file.notRecognised' : 'preview.failed');
  useAnnouncement(`${title}. ${state.message}`);

  return (
    <ImportLayout
      footer={
        <>
          {onRetry && <Button label={t('common:actions.retry')} icon="refresh" onPress={onRetry} />}
          <Button
            label={t(candidate.kind === 'file' ? 'file.chooseAnother' : 'preview.backToStrava')}
            variant={onRetry ? 'link' : 'primary'}
            onPress={onChange}
            testID="import-change-button"
          />
        </>
      }
    >
      <View role="alert" style={styles.panel} testID="import-failure">
        <Icon
          name={isRejected ? 'file-alert-outline' : 'alert-outline'}
          size={44}
          color="warning"
        />
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text variant="secondaryStrong" color="warning" align="center" numberOfLines={2}>
          {getCandidateName(candidate)}
        </Text>
        <Text align="center">{state.message}</Text>
      </View>
      <SourceList title={t('otherSources')} chosenSource={candidate.kind} />
    </ImportLayout>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.warningSurface,
  },
}));
