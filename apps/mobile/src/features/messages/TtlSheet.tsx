import { MESSAGE_TTL_OPTIONS_SECONDS } from '@all-one/protocol';
import type { ReactElement } from 'react';
import { OptionList, type Option } from '../../ui/OptionList';
import { Sheet, type SheetProps } from '../../ui/Sheet';
import { formatTtl } from './ttl-labels';

const TTL_OPTIONS = [null, ...MESSAGE_TTL_OPTIONS_SECONDS].map((value): Option<number | null> => ({
  value,
  label: formatTtl(value),
}));

export interface TtlSheetProps extends Omit<SheetProps, 'children'> {
  value: number | null;
  /** The caller closes the sheet. */
  onSelect: (ttlSeconds: number | null) => void;
}

export function TtlSheet({ value, onSelect, ...sheetProps }: TtlSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <OptionList options={TTL_OPTIONS} selectedValue={value} onSelect={onSelect} />
    </Sheet>
  );
}
