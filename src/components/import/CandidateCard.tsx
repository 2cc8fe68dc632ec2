import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PreviewState } from '../../hooks/useImportPreview';
import { useWindowClass } from '../../hooks/useWindowClass';
import { radii, spacing } from '../../styles';
import type { ImportCandidate } from '../../utils/importCandidate';
import { Button, Card, Icon, Row, Skeleton, SkeletonGroup, Text, Touchable } from '../common';
import { RouteFigures } from '../routes/RouteFigures';
import { OutlineMap } from './OutlineMap';

const MAP_HEIGHT = 152;

interface CandidateCardProps {
  candidate: ImportCandidate;
  state: PreviewState;
  name: string;
  onRename: () => void;
  onChange: () => void;
}

/** The chosen route, before it is stored. */
export function CandidateCard({ candidate, state, name, onRename, onChange }: CandidateCardProps) {
  const { t } = useTranslation('import');
  const { isNarrow } = useWindowClass();
  const preview = state.status === 'ready' ? state.preview : null;

  function describeOrigin() {
    if (state.status === 'loading') {
      return t(`preview.loading.${candidate.kind}`);
    }
    if (candidate.kind === 'strava') {
      return t('preview.fromStrava');
    }
    return preview?.source === 'wikiloc' ? t('preview.fromWikiloc') : candidate.file.name;
  }

  return (
    <Card isSelected hasPadding={false} testID="import-candidate">
      <View style={styles.mapFrame}>
        {state.status === 'loading' && (
          <SkeletonGroup>
            <Skeleton height={MAP_HEIGHT} radius={0} />
          </SkeletonGroup>
        )}
        {preview && (
          <OutlineMap
            outlines={preview.outlines}
            accessibilityLabel={t('preview.map', { name })}
            style={styles.map}
          />
        )}
      </View>
      <Row style={styles.summary}>
        {!isNarrow && (
          <Icon name={preview ? 'file-check-outline' : 'file-clock-outline'} color="link" />
        )}
        <Touchable
          accessibilityHint={t('rename.title')}
          onPress={onRename}
          style={styles.texts}
          testID="import-rename-button"
        >
          <Row gap="xs">
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Icon name="pencil-outline" size={16} color="link" />
          </Row>
          {preview && <RouteFigures distanceM={preview.distanceM} gainM={preview.gainM} />}
          <Text variant="secondary" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
            {describeOrigin()}
          </Text>
        </Touchable>
        <Button
          variant="link"
          label={t('preview.change')}
          onPress={onChange}
          testID="import-change-button"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  mapFrame: {
    overflow: 'hidden',
    borderTopLeftRadius: radii.card - 1,
    borderTopRightRadius: radii.card - 1,
  },
  map: { height: MAP_HEIGHT },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  texts: { flex: 1, justifyContent: 'center' },
  name: { flexShrink: 1 },
});
