import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Route } from '../../lib/api.gen';
import { Banner, Sheet, type SheetProps } from '../common';
import { DeviceGuideSheet } from './DeviceGuideSheet';
import { ExportForm } from './ExportForm';

interface ExportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** With its current analysis, which is the one that the server exports. */
  route: Pick<Route, 'id' | 'analysis'>;
}

export function ExportSheet({ route: { id, analysis }, isOpen, onClose }: ExportSheetProps) {
  const { t } = useTranslation('export');
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const count = analysis?.hazardCount ?? 0;
  const contents = count > 0 ? t('contents', { count }) : t('contentsWithoutHazards');
  return (
    <>
      <Sheet
        isOpen={isOpen && !isGuideOpen}
        onClose={onClose}
        title={t('title')}
        description={analysis && contents}
        testID="export-sheet"
      >
        {analysis ? (
          <ExportForm
            routeId={id}
            analysis={analysis}
            onOpenGuide={() => setIsGuideOpen(true)}
            onShared={onClose}
          />
        ) : (
          <Banner icon="alert-circle-outline" tone="warning" message={t('needsAnalysis')} />
        )}
      </Sheet>
      <DeviceGuideSheet isOpen={isOpen && isGuideOpen} onClose={() => setIsGuideOpen(false)} />
    </>
  );
}
