import { OptionCard } from './OptionCard';
import { Sheet, type SheetProps } from './Sheet';

interface OptionSheetProps<Value> extends SheetProps {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. Each option has the testID `option-${value}`; choosing closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet {...sheetProps}>
      {options.map(option => (
        <OptionCard
          key={String(option.value)}
          title={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(option.value);
          }}
          testID={`option-${option.value}`}
        />
      ))}
    </Sheet>
  );
}
