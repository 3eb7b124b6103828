import type { IconName } from './Icon';
import { ModalSheet } from './ModalSheet';
import { RadioCard } from './RadioCard';
import type { SheetHeaderProps } from './SheetHeader';

export interface OptionSheetProps<Value> extends SheetHeaderProps {
  options: readonly { value: Value; label: string; description?: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice. Choosing an option closes the sheet. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <ModalSheet {...sheetProps}>
      {options.map(({ value: optionValue, ...cardProps }) => (
        <RadioCard
          key={cardProps.label}
          {...cardProps}
          isSelected={optionValue === value}
          onPress={() => {
            sheetProps.onClose();
            onChange(optionValue);
          }}
        />
      ))}
    </ModalSheet>
  );
}
