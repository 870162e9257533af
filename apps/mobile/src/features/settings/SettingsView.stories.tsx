import type { Appearance } from '../../platform/system-ui';
import type { Story } from '../../ui/story';
import { CURRENT_USER, OPEN_DIALOG } from '../contacts/contact.fixtures';
import { LONG_NAME_PROFILE } from '../conversations/conversation.fixtures';
import { createSheet, ExampleSettings, PREFERENCES } from './ExampleSettings.fixtures';

export const Default: Story = () => <ExampleSettings />;

export const LongName: Story = () => (
  <ExampleSettings user={{ ...CURRENT_USER, ...LONG_NAME_PROFILE }} />
);

export const ChoosingTtl: Story = () => (
  <ExampleSettings
    preferences={{ ...PREFERENCES, defaultTtl: createSheet<number | null>(3600, true) }}
  />
);

export const ChoosingNearbyRadius: Story = () => (
  <ExampleSettings preferences={{ ...PREFERENCES, nearbyRadius: createSheet<number>(25, true) }} />
);

export const ChoosingAppearance: Story = () => (
  <ExampleSettings
    preferences={{ ...PREFERENCES, appearance: createSheet<Appearance>('system', true) }}
  />
);

export const SigningOut: Story = () => <ExampleSettings signOutDialog={OPEN_DIALOG} />;
