import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useFilePicker } from '../../hooks/useFilePicker';
import { useThemeColor } from '../../styles';
import type { ImportCandidate } from '../../utils/importCandidate';
import { LinkCard, SectionTitle } from '../common';

const SOURCES = [
  { source: 'file', icon: 'file-outline' },
  { source: 'wikiloc', icon: 'link-variant' },
  { source: 'strava', icon: 'account-sync-outline' },
] as const;

interface SourceListProps {
  title: string;
  /** Left out, because the chosen route's own button leads there. */
  chosenSource?: ImportCandidate['kind'];
}

export function SourceList({ title, chosenSource }: SourceListProps) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const spinnerColor = useThemeColor('link');
  const { pickFile, isPicking } = useFilePicker();
  const actionBySource = {
    file: pickFile,
    wikiloc: () => navigation.navigate('WikilocImport'),
    strava: () => navigation.navigate('StravaImport'),
  };
  return (
    <>
      <SectionTitle title={title} />
      {SOURCES.filter(({ source }) => source !== chosenSource).map(({ source, icon }) => (
        <LinkCard
          key={source}
          icon={icon}
          title={t(`sources.${source}.title`)}
          description={t(`sources.${source}.description`)}
          accessory={
            source === 'file' && isPicking ? <ActivityIndicator color={spinnerColor} /> : undefined
          }
          onPress={actionBySource[source]}
          testID={`source-${source}`}
        />
      ))}
    </>
  );
}
