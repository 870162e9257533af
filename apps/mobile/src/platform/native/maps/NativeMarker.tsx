import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { ImageDisplayContext } from '../../../ui/image-display-context';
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
  // Android adds no marker to the map of a covered screen, and animating such a marker crashes.
  const isAnimated = useIsFocused() && !isMotionReduced;
  // A new `coordinate` moves the marker at once, so it changes when the animation has ended.
  const [settledCoordinates, setSettledCoordinates] = useState(marker.coordinates);
  const targetRef = useRef(marker.coordinates);

  useEffect(() => {
    const durationMs = isAnimated ? MARKER_MOVE_DURATION_MS : 0;
    if (targetRef.current.lat !== lat || targetRef.current.lng !== lng) {
      targetRef.current = { lat, lng };
      const target = convertToLatLng(targetRef.current);
      if (isAnimated) markerRef.current?.animateMarkerToCoordinate(target, durationMs);
    }
    const timer = setTimeout(() => setSettledCoordinates(targetRef.current), durationMs);
    return () => clearTimeout(timer);
  }, [lat, lng, isAnimated]);

  // Android redraws the bitmap by itself only when the frame's size changes. The new content is
  // in the native views by the next animation frame.
  useEffect(() => {
    const requestId = requestAnimationFrame(() => markerRef.current?.redraw());
    return () => cancelAnimationFrame(requestId);
  }, [marker.content]);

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
        <ImageDisplayContext value={() => markerRef.current?.redraw()}>
          {marker.content}
        </ImageDisplayContext>
      </View>
    </Marker>
  );
}
