import { hasSos } from '../circle-members';
import { useCircles } from '../use-circles';

/** The number of circles that have an open invitation or an SOS, for the tab bar. */
export function useCircleBadge(): number | undefined {
  const circles = useCircles().data?.filter(
    ({ ownStatus, members }) => ownStatus === 'invited' || members.some(hasSos),
  );
  return circles?.length || undefined;
}
