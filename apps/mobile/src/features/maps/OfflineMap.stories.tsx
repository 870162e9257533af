import type { MapArea, MapMarker } from '../../platform/maps';
import { Avatar } from '../../ui/Avatar';
import type { Story } from '../../ui/story';
import { MapPin, PIN_AVATAR_SIZE, PIN_FRAME } from './MapPin';
import { OfflineMap } from './OfflineMap';

const HELSINKI = { lat: 60.1712, lng: 24.9441 };

const MARKER: MapMarker = {
  id: 'maya',
  coordinates: HELSINKI,
  label: 'Maya Lind, 3 min ago',
  frame: PIN_FRAME,
  content: (
    <MapPin caption="3 min ago">
      <Avatar name="Maya Lind" colorSeed="maya" size={PIN_AVATAR_SIZE} />
    </MapPin>
  ),
};

function createMapStory(radiusMeters: number): Story {
  const focusArea: MapArea = { center: HELSINKI, radiusMeters };
  return function MapStory() {
    return (
      <OfflineMap
        focusArea={focusArea}
        padding={{ top: 47, right: 0, bottom: 34, left: 0 }}
        markers={[MARKER]}
        circles={[]}
        isInteractive
      />
    );
  };
}

export const Street = createMapStory(120);
export const District = createMapStory(450);
export const City = createMapStory(4000);
export const Region = createMapStory(28_000);
export const Continent = createMapStory(700_000);
