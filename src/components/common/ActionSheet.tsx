import { View } from 'react-native';

import type { IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends ListRowProps {
  icon: IconName;
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  /** False entries are skipped, so an action can be written as `condition && { … }`. */
  actions: readonly (SheetAction | false)[];
}

/** Calls `onClose` before the chosen action, which may therefore open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions
          .filter(action => action !== false)
          .map(action => (
            <ListRow
              key={action.title}
              accessory={null}
              {...action}
              onPress={() => {
                sheetProps.onClose();
                action.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
