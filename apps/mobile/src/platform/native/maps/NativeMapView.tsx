import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { DURATIONS_MS } from '../../../ui/theme';
import type { MapViewProps } from '../../maps';
import { MAX_TILE_ZOOM, TILE_SIZE_PIXELS } from '../../tile-format';
import { convertToLatLng, convertToRegion } from './map-region';
import { NativeMarker } from './NativeMarker';
import { getTileUrlTemplate } from './tile-directory';

/** Draws the tile pack above the phone's own map, which shows wherever the pack has no tile. */
export function NativeMapView({
  colorScheme,
  focusArea,
  padding,
  markers,
  circles,
  isInteractive,
  onCenterChange,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const durationMs = useReducedMotion() ? 0 : DURATIONS_MS.slow;
  // The map also reports its own movements, and only Google Maps sets `isGesture`.
  const wasTouchedRef = useRef(false);

  useEffect(() => {
    wasTouchedRef.current = false;
    if (isReady) mapRef.current?.animateToRegion(convertToRegion(focusArea), durationMs);
  }, [isReady, focusArea, durationMs]);

  return (
    <View style={StyleSheet.absoluteFill} onTouchStart={() => (wasTouchedRef.current = true)}>
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={colorScheme}
        initialRegion={convertToRegion(focusArea)}
        // Android defers a padding that it receives before the map exists.
        mapPadding={isReady ? padding : undefined}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        // The labels are part of the tiles, so they would turn with the map.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeComplete={({ latitude, longitude }) => {
          if (wasTouchedRef.current) onCenterChange?.({ lat: latitude, lng: longitude });
        }}
      >
        <UrlTile
          urlTemplate={getTileUrlTemplate(colorScheme)}
          tileSize={TILE_SIZE_PIXELS}
          maximumNativeZ={MAX_TILE_ZOOM}
          zIndex={-1}
        />
        {circles.map(({ id, center, radiusMeters, fillColor, strokeColor }) => (
          <Circle
            key={id}
            center={convertToLatLng(center)}
            radius={radiusMeters}
            fillColor={fillColor}
            strokeColor={strokeColor}
            strokeWidth={1}
          />
        ))}
        {markers.map((marker, index) => (
          <NativeMarker key={marker.id} marker={marker} zIndex={index} />
        ))}
      </MapView>
    </View>
  );
}
