import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFilePicker } from '../../hooks/useFilePicker';
import { useImportPreview } from '../../hooks/useImportPreview';
import { useImportSubmission } from '../../hooks/useImportSubmission';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettingsStore } from '../../stores/settings';
import {
  getCandidateName,
  MAX_ROUTE_NAME_LENGTH,
  type ImportCandidate,
} from '../../utils/importCandidate';
import { TextFieldSheet } from '../common';
import { BikeTypePicker } from './BikeTypePicker';
import { CandidateCard } from './CandidateCard';
import { ImportButton } from './ImportButton';
import { ImportFailure } from './ImportFailure';
import { ImportLayout } from './ImportLayout';
import { PreviewNotices } from './PreviewNotices';
import { SourceList } from './SourceList';

interface ImportFormProps {
  candidate: ImportCandidate;
  listId?: string;
}

export function ImportForm({ candidate, listId }: ImportFormProps) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { pickFile } = useFilePicker();
  const { submitImport, isSubmitting } = useImportSubmission(candidate);
  const state = useImportPreview(candidate, isSubmitting);
  const lastBikeType = useSettingsStore(settings => settings.bikeType);
  const isFile = candidate.kind === 'file';
  const [bikeType, setBikeType] = useState(isFile ? lastBikeType : candidate.route.bikeType);
  const [customName, setCustomName] = useState<string>();
  const [isRenaming, setIsRenaming] = useState(false);
  const changeCandidate = isFile ? pickFile : () => navigation.navigate('StravaImport');

  if (state.status === 'rejected' || state.status === 'failed') {
    return <ImportFailure candidate={candidate} state={state} onChange={changeCandidate} />;
  }

  const name = customName ?? (state.status === 'ready' ? state.preview.name : undefined);
  const provisionalName = state.status === 'offline' ? state.provisionalName : undefined;
  const shownName = name ?? provisionalName ?? getCandidateName(candidate);
  const previewTrailId = state.status === 'ready' ? state.preview.wikilocTrailId : undefined;
  const trailId = previewTrailId ?? (isFile ? candidate.expectedTrailId : undefined);

  function renameRoute(newName: string) {
    setCustomName(newName);
    setIsRenaming(false);
  }

  return (
    <ImportLayout
      isLocked={isSubmitting}
      footer={
        <ImportButton
          isQueued={isFile && !isOnline}
          disabled={state.status === 'loading'}
          isLoading={isSubmitting}
          onPress={() => submitImport({ name, provisionalName, bikeType, listId }, trailId)}
        />
      }
    >
      <CandidateCard
        candidate={candidate}
        state={state}
        name={shownName}
        onRename={() => setIsRenaming(true)}
        onChange={changeCandidate}
      />
      {state.status === 'ready' && <PreviewNotices candidate={candidate} preview={state.preview} />}
      <BikeTypePicker value={bikeType} onChange={setBikeType} />
      <SourceList title={t('otherSources')} chosenSource={candidate.kind} />
      <TextFieldSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        title={t('rename.title')}
        field={{ label: t('rename.label'), maxLength: MAX_ROUTE_NAME_LENGTH }}
        initialValue={shownName}
        onSubmit={renameRoute}
      />
    </ImportLayout>
  );
}
