import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemovePendingImport, useRetryRejectedImport } from '../../hooks/usePendingImports';
import { getImportName, type PendingImport } from '../../offline/importQueue';
import { ConfirmSheet } from '../common';
import { PendingImportCard } from './PendingImportCard';

export function PendingImportList({ pendingImports }: { pendingImports: PendingImport[] }) {
  const { t } = useTranslation('library');
  const removeImport = useRemovePendingImport();
  const retryImport = useRetryRejectedImport();
  const [discardKey, setDiscardKey] = useState<string>();
  // Undefined, which closes the sheet, as soon as that import is removed or sent.
  const discardTarget = pendingImports.find(({ idempotencyKey }) => idempotencyKey === discardKey);
  return (
    <>
      {pendingImports.map(pendingImport => (
        <PendingImportCard
          key={pendingImport.idempotencyKey}
          pendingImport={pendingImport}
          onDiscard={() => setDiscardKey(pendingImport.idempotencyKey)}
          onRetry={() => retryImport.mutate(pendingImport)}
        />
      ))}
      <ConfirmSheet
        isOpen={discardTarget !== undefined}
        onClose={() => setDiscardKey(undefined)}
        title={t('pending.discardTitle')}
        description={discardTarget && getImportName(discardTarget)}
        message={t('pending.discardMessage')}
        confirmLabel={t('pending.discard')}
        onConfirm={() => discardTarget && removeImport.mutate(discardTarget)}
        isLoading={removeImport.isPending}
        isDestructive
      />
    </>
  );
}
