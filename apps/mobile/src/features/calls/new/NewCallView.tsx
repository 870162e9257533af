import type { ReactElement } from 'react';
import { Screen } from '../../../ui/Screen';
import { SearchBar } from '../../../ui/SearchBar';
import { StackHeader } from '../../../ui/StackHeader';
import { CalleeList, type CalleeListProps } from './CalleeList';

export interface NewCallViewProps extends CalleeListProps {
  onChangeQuery: (query: string) => void;
  onBack: () => void;
}

export function NewCallView(props: NewCallViewProps): ReactElement {
  const isEmpty = props.contacts?.length === 0 && props.groups.length === 0;
  return (
    <Screen>
      <StackHeader title="New call" onBack={props.onBack} />
      {!isEmpty && !props.hasFailed && (
        <SearchBar label="Name or number" query={props.query} onChangeQuery={props.onChangeQuery} />
      )}
      <CalleeList {...props} />
    </Screen>
  );
}
