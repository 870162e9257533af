import { lazy, Suspense, useState, type ReactElement } from 'react';
import { parameters } from '../parameters';

// Listing the stories loads every view of the app.
const StoryList = lazy(() => import('./StoryList'));

export function StorySection(): ReactElement {
  const [isListShown, setIsListShown] = useState(parameters.storyId !== null);
  return (
    <section id="stories">
      <h2>Stories</h2>
      {isListShown ? (
        <Suspense>
          <StoryList />
        </Suspense>
      ) : (
        <div className="card">
          <div className="row">
            Every state of every screen
            <button onClick={() => setIsListShown(true)}>Show stories</button>
          </div>
        </div>
      )}
    </section>
  );
}
