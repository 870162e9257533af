import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../src/platform/maps';

/** Renders each marker as a button. To pan: fireEvent(getByTestId('map'), 'centerChange', center) */
export function FakeMapView({ markers, ...props }: MapViewProps) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ id, label, content, onPress }) => (
        <Pressable key={id} role="button" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}
