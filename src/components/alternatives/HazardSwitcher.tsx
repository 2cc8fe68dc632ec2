import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Analysis, Hazard } from '../../lib/api.gen';
import { Icon, LabelBlock, Row, Sheet, Touchable } from '../common';
import { FindingGroup } from '../hazards/FindingGroup';
import { HazardIcon } from '../hazards/HazardIcon';
import { HazardRow } from '../hazards/HazardRow';

interface HazardSwitcherProps {
  analysis: Analysis;
  hazard: Hazard;
  /** How the search for this hazard stands. */
  status: string | null;
  onChange: (hazard: Hazard) => void;
}

/** Names the hazard to avoid. A press lists the route's other hazards. */
export function HazardSwitcher({ analysis, hazard, status, onChange }: HazardSwitcherProps) {
  const { t } = useTranslation(['explore', 'score']);
  const { formatPosition } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const { hazards, weatherFor } = analysis;
  const hasChoice = hazards.length > 1;
  const ordinal =
    hasChoice &&
    t('alternatives.ordinal', { number: hazards.indexOf(hazard) + 1, total: hazards.length });

  function selectHazard(option: Hazard) {
    setIsOpen(false);
    onChange(option);
  }

  const summary = (
    <Row testID="alternatives-heading">
      <HazardIcon type={hazard.type} cause={hazard.cause} size={40} />
      <LabelBlock
        title={t('alternatives.heading', {
          type: t(`score:hazardType.${hazard.type}`),
          position: formatPosition(hazard.startDistanceM),
        })}
        titleVariant="heading"
        description={[ordinal, status].filter(Boolean).join(' · ')}
      />
      {hasChoice && <Icon name="unfold-more-horizontal" color="textMuted" />}
    </Row>
  );

  return hasChoice ? (
    <>
      <Touchable
        accessibilityHint={t('alternatives.chooseHazard')}
        onPress={() => setIsOpen(true)}
        testID="choose-hazard"
      >
        {summary}
      </Touchable>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('alternatives.chooseHazard')}
        testID="hazard-choice-sheet"
      >
        <FindingGroup
          isCollapsible={false}
          rows={hazards.map(option => (
            <HazardRow
              key={option.id}
              hazard={option}
              startAt={weatherFor}
              hasAdvice={false}
              isSelected={option === hazard}
              onPress={selectHazard}
            />
          ))}
        />
      </Sheet>
    </>
  ) : (
    summary
  );
}
