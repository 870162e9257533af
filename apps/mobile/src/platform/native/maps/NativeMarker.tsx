import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapMarker } from '../../maps';
import { convertToLatLng } from './map-region';

/** On iOS, react-native-maps truncates this duration to whole seconds. */
export const MARKER_MOVE_DURATION_MS = 1000;

interface NativeMarkerProps {
  marker: MapMarker;
  zIndex: number;
}

export function NativeMarker({ marker, zIndex }: NativeMarkerProps): ReactElement {
  const { width, height, anchorY } = marker.frame;
  const { lat, lng } = marker.coordinates;
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  const isMotionReduced = useReducedMotion();
  // A new `coordinate` moves the marker at once, so it changes when the animation has ended.
  const [settledCoordinates, setSettledCoordinates] = useState(marker.coordinates);
  const targetRef = useRef(marker.coordinates);

  useEffect(() => {
    if (targetRef.current.lat === lat && targetRef.current.lng === lng) return;
    targetRef.current = { lat, lng };
    const durationMs = isMotionReduced ? 0 : MARKER_MOVE_DURATION_MS;
    markerRef.current?.animateMarkerToCoordinate(convertToLatLng({ lat, lng }), durationMs);
    const timer = setTimeout(() => setSettledCoordinates({ lat, lng }), durationMs);
    return () => clearTimeout(timer);
  }, [lat, lng, isMotionReduced]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(settledCoordinates)}
      // Google Maps reads `anchor`, and MapKit reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY / height }}
      centerOffset={{ x: 0, y: height / 2 - anchorY }}
      zIndex={zIndex}
      accessibilityLabel={marker.label}
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false} style={{ width, height }}>
        {marker.content}
      </View>
    </Marker>
  );
}
