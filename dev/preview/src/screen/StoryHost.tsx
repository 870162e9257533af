import { ServicesContext, type Services } from '@all-one/mobile/src/platform/services';
import { UiProvider } from '@all-one/mobile/src/ui/UiProvider';
import { useAppFonts } from '@all-one/mobile/src/ui/use-app-fonts';
import { createElement, useSyncExternalStore, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { loadStories } from '../stories';

interface StoryHostProps {
  services: Services;
}

/** Follows the URL's `story` parameter, which the screenshot script changes without a reload. */
export function StoryHost({ services }: StoryHostProps): ReactElement | null {
  const storyId = useSyncExternalStore(subscribeToUrl, getStoryId);
  const areFontsReady = useAppFonts();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const story = loadStories()[storyId];
  if (!story) throw new Error(`No story has storyId=${storyId}`);
  if (!areFontsReady) return null;

  return (
    <div key={storyId} id={storyId} className="story">
      <ServicesContext value={services}>
        <UiProvider colorScheme={colorScheme}>{createElement(story)}</UiProvider>
      </ServicesContext>
    </div>
  );
}

function getStoryId(): string {
  return new URLSearchParams(location.search).get('story') ?? '';
}

function subscribeToUrl(listener: () => void): () => void {
  addEventListener('popstate', listener);
  return () => removeEventListener('popstate', listener);
}
