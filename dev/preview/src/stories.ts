import type { Story } from '@all-one/mobile/src/ui/story';

const storyModules = require.context('../../../apps/mobile/src', true, /\.stories\.tsx$/);

/** Returns all stories by id. `Empty` in features/auth/SignInView is `auth/SignInView/Empty`. */
export function loadStories(): Record<string, Story> {
  const entries = storyModules.keys().flatMap((path) => {
    const prefix = path.replace(/^\.\/(features\/)?/, '').replace('.stories.tsx', '');
    const stories = storyModules<Record<string, Story>>(path);
    return Object.entries(stories).map(([name, story]) => [`${prefix}/${name}`, story] as const);
  });
  return Object.fromEntries(entries);
}
