import { useTranslation } from 'react-i18next';

import { QuotaBanner } from '../components/analysis/QuotaBanner';
import { EmptyState } from '../components/common';
import { ImportForm } from '../components/import/ImportForm';
import { ImportLayout } from '../components/import/ImportLayout';
import { SourceList } from '../components/import/SourceList';
import type { ScreenProps } from '../navigation/types';
import { getCandidateId } from '../utils/importCandidate';

export function ImportScreen({ route: { params } }: ScreenProps<'Import'>) {
  const { t } = useTranslation('import');
  const { candidate, listId } = params ?? {};
  if (candidate) {
    return <ImportForm key={getCandidateId(candidate)} candidate={candidate} listId={listId} />;
  }
  return (
    <ImportLayout>
      <QuotaBanner />
      <SourceList title={t('intro')} />
      <EmptyState title={t('openWith.title')} message={t('openWith.message')} />
    </ImportLayout>
  );
}
