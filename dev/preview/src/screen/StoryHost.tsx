import { ServicesContext, type Services } from '@all-one/mobile/src/platform/services';
import { UiProvider } from '@all-one/mobile/src/ui/UiProvider';
import { useAppFonts } from '@all-one/mobile/src/ui/use-app-fonts';
import { createElement, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { loadStories } from '../stories';

interface StoryHostProps {
  storyId: string;
  services: Services;
}

export function StoryHost({ storyId, services }: StoryHostProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const story = loadStories()[storyId];
  if (!story) throw new Error(`No story has storyId=${storyId}`);
  if (!areFontsReady) return null;

  return (
    <div className="story">
      <ServicesContext value={services}>
        <UiProvider colorScheme={colorScheme}>{createElement(story)}</UiProvider>
      </ServicesContext>
    </div>
  );
}
