import { useState } from 'react';

export interface OptionSheet<Value> {
  value: Value;
  isOpen: boolean;
  onOpen: () => void;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** The state of a sheet that edits one setting, and closes when an option is selected. */
export function useOptionSheet<Value>(
  value: Value,
  saveValue: (value: Value) => void,
): OptionSheet<Value> {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    if (selectedValue !== value) saveValue(selectedValue);
  }

  return {
    value,
    isOpen,
    onOpen: () => setIsOpen(true),
    onSelect: selectValue,
    onClose: () => setIsOpen(false),
  };
}
