import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { ModalSheet } from './ModalSheet';
import type { SheetHeaderProps } from './SheetHeader';

interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends SheetHeaderProps {
  items: readonly MenuItem[];
}

/** A list of actions. Choosing one closes the sheet, then runs it. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps) {
  return (
    <ModalSheet {...sheetProps}>
      <ListGroup>
        {items.map(({ onPress, ...rowProps }) => (
          <ListRow
            key={rowProps.label}
            {...rowProps}
            trailing={null}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </ModalSheet>
  );
}
