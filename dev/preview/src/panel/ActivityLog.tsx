import { useEffect, useState, type ReactElement } from 'react';
import { subscribeToDeviceEvent } from '../device-events';

const MAX_ENTRY_COUNT = 3;

export function ActivityLog(): ReactElement {
  const [entries, setEntries] = useState<string[]>([]);

  useEffect(() => {
    return subscribeToDeviceEvent('activity', (entry) => {
      setEntries((previousEntries) => [entry, ...previousEntries].slice(0, MAX_ENTRY_COUNT));
    });
  }, []);

  return (
    <section>
      <h2>Activity</h2>
      <ul className="card" aria-label="Activity">
        {entries.length === 0 && (
          <li className="row note">Shares, opened links and haptics appear here.</li>
        )}
        {entries.map((entry, index) => (
          <li key={index} className="row note">
            {entry}
          </li>
        ))}
      </ul>
    </section>
  );
}
