import type { Hazard } from '../../lib/api.gen';
import { useTheme } from '../../styles';
import { PinFrame } from '../map/PinFrame';
import { HazardIcon } from './HazardIcon';

interface HazardPinProps {
  /** The hazards that share the pin, the most severe first. */
  hazards: readonly Hazard[];
  size: number;
  selectedHazardId?: string;
}

export function HazardPin({ hazards, size, selectedHazardId }: HazardPinProps) {
  const { hazardColors } = useTheme();
  const selectedHazard = hazards.find(({ id }) => id === selectedHazardId);
  const { type, cause } = selectedHazard ?? hazards[0]!;
  return (
    <PinFrame count={hazards.length} haloColor={selectedHazard && hazardColors[type]}>
      <HazardIcon type={type} cause={cause} size={size} hasRing />
    </PinFrame>
  );
}
