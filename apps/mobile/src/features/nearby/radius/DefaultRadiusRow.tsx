import Radar from 'lucide-react-native/icons/radar';
import type { ReactElement } from 'react';
import { ListRow } from '../../../ui/ListRow';
import { OptionList } from '../../../ui/OptionList';
import { Sheet } from '../../../ui/Sheet';
import type { OptionSheet } from '../../../ui/use-option-sheet';

const OPTIONS = [1, 5, 10, 25, 50, 100].map((value) => ({ value, label: `${value} km` }));

/** The row in Settings, with its sheet. */
export function DefaultRadiusRow({
  value,
  isOpen,
  onOpen,
  onSelect,
  onClose,
}: OptionSheet<number>): ReactElement {
  return (
    <>
      <ListRow
        title="Nearby radius"
        value={`${value} km`}
        icon={Radar}
        iconGradient="green"
        hasChevron
        onPress={onOpen}
      />
      <Sheet
        isOpen={isOpen}
        title="Nearby radius"
        description="Nearby starts by looking this far. Its slider changes the radius as you search."
        onClose={onClose}
      >
        <OptionList options={OPTIONS} selectedValue={value} onSelect={onSelect} />
      </Sheet>
    </>
  );
}
