import { useState } from 'react';

import { ListRow, OptionSheet, type IconName } from '../common';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  testID: string;
}

/** Shows the chosen option's label, and opens a sheet with all the options. */
export function OptionRow<Value extends string>({
  icon,
  testID,
  ...sheetProps
}: OptionRowProps<Value>) {
  const { title, options, value } = sheetProps;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={options.find(option => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
        testID={testID}
      />
      <OptionSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} {...sheetProps} />
    </>
  );
}
