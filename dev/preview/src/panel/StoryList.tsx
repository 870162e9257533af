import type { ReactElement } from 'react';
import { buildPreviewUrl, parameters } from '../parameters';
import { loadStories } from '../stories';

export default function StoryList(): ReactElement {
  const storyIds = Object.keys(loadStories());
  const groups = Map.groupBy(storyIds, (storyId) => storyId.slice(0, storyId.lastIndexOf('/')));
  return (
    <nav className="card" aria-label="Stories">
      {parameters.storyId !== null && (
        <a className="row" href={buildPreviewUrl({ story: null })}>
          Back to the app
        </a>
      )}
      {[...groups].map(([groupName, groupStoryIds]) => (
        <details
          key={groupName}
          open={groupStoryIds.some((storyId) => storyId === parameters.storyId)}
        >
          <summary>{groupName}</summary>
          <div className="story-links">
            {groupStoryIds.map((storyId) => (
              <a
                key={storyId}
                href={buildPreviewUrl({ story: storyId })}
                aria-current={storyId === parameters.storyId}
                data-story-id={storyId}
              >
                {storyId.slice(groupName.length + 1)}
              </a>
            ))}
          </div>
        </details>
      ))}
    </nav>
  );
}
