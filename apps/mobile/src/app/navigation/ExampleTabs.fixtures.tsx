import type { ReactElement, ReactNode } from 'react';
import { ignoreEvent } from '../../ui/story';
import type { TabParamList } from './routes';
import { TabBarView } from './TabBarView';

const TAB_NAMES: (keyof TabParamList)[] = [
  'ConversationList',
  'CallHistory',
  'Nearby',
  'CircleList',
  'Settings',
];

interface ExampleTabsProps {
  selectedTab: keyof TabParamList;
  children: ReactNode;
}

/** A tab's view above the tab bar, without a navigator. */
export function ExampleTabs({ selectedTab, children }: ExampleTabsProps): ReactElement {
  const tabs = TAB_NAMES.map((name) => ({
    name,
    isSelected: name === selectedTab,
    onPress: ignoreEvent,
  }));
  return (
    <>
      {children}
      <TabBarView tabs={tabs} />
    </>
  );
}
