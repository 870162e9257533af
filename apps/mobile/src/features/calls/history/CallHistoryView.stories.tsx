import type { Story } from '../../../ui/story';
import { ExampleCallHistory } from './ExampleCallHistory.fixtures';

export const History: Story = () => <ExampleCallHistory />;
export const Offline: Story = () => <ExampleCallHistory connectionLabel="Waiting for network…" />;
export const Loading: Story = () => <ExampleCallHistory entries={undefined} />;
export const Empty: Story = () => <ExampleCallHistory entries={[]} />;
export const Failed: Story = () => <ExampleCallHistory hasFailed />;
