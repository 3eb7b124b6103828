import { useState } from 'react';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { OptionSheet, type OptionSheetProps } from '@/components/ui/OptionSheet';
import { useErrorToast } from '@/components/ui/useErrorToast';

interface PreferenceRowProps<Value> extends Omit<OptionSheetProps<Value>, 'onChange' | 'onClose'> {
  icon: IconName;
  onSave: (value: Value) => Promise<void>;
}

export function PreferenceRow<Value>({ icon, onSave, ...sheetProps }: PreferenceRowProps<Value>) {
  const showErrorToast = useErrorToast();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = sheetProps.options.find(({ value }) => value === sheetProps.value);

  return (
    <>
      <ListRow
        icon={icon}
        label={sheetProps.title}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          {...sheetProps}
          onChange={(value) => void onSave(value).catch(showErrorToast)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
