import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton, SegmentedControl } from '../common';

const VIEW_MODES = ['map', 'list'] as const;
const VIEW_MODE_ICONS = { map: 'map-outline', list: 'format-list-bulleted' } as const;
/** The window width in which both segments fit beside the title, at the default text size. */
const SEGMENTS_MIN_WINDOW_WIDTH = 350;

export type ViewMode = (typeof VIEW_MODES)[number];

interface ViewModeSwitchProps {
  value: ViewMode;
  onChange: (viewMode: ViewMode) => void;
}

export function ViewModeSwitch({ value, onChange }: ViewModeSwitchProps) {
  const { t } = useTranslation('community');
  const { width, fontScale } = useWindowDimensions();
  const otherMode = value === 'map' ? 'list' : 'map';

  return width >= SEGMENTS_MIN_WINDOW_WIDTH * fontScale ? (
    <SegmentedControl
      label={t('discover.view')}
      options={VIEW_MODES.map(mode => ({ value: mode, label: t(`discover.${mode}`) }))}
      value={value}
      onChange={onChange}
      testID="view-mode"
    />
  ) : (
    <IconButton
      icon={VIEW_MODE_ICONS[otherMode]}
      label={t(`discover.${otherMode}`)}
      onPress={() => onChange(otherMode)}
      testID={`view-mode-${otherMode}`}
    />
  );
}
