import type { MapViewProps } from '@all-one/mobile/src/platform/maps';
import { circle, latLng, layerGroup, Map as LeafletMap } from 'leaflet';
import { useCallback, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { FakeMarker } from './FakeMarker';
import { PackTileLayer } from './tile-layer';
import 'leaflet/dist/leaflet.css';
import './map.css';

/** Uses Leaflet, because react-native-maps has no browser implementation. */
export function FakeMapView({
  colorScheme,
  focusArea,
  padding,
  markers,
  circles,
  isInteractive,
  onCenterChange,
}: MapViewProps): ReactElement {
  const [map, setMap] = useState<LeafletMap | null>(null);

  const mountMap = useCallback(
    (element: HTMLDivElement) => {
      const mountedMap = new LeafletMap(element, {
        layers: [new PackTileLayer(colorScheme)],
        attributionControl: false,
        zoomControl: false,
        zoomSnap: 0,
        zoomAnimation: false,
        fadeAnimation: false,
        dragging: isInteractive,
        scrollWheelZoom: isInteractive,
        doubleClickZoom: isInteractive,
        touchZoom: isInteractive,
        keyboard: isInteractive,
      });
      setMap(mountedMap);
      return () => void mountedMap.remove();
    },
    [colorScheme, isInteractive],
  );

  const fitFocusArea = useEffectEvent(() => {
    map?.invalidateSize().fitBounds(latLng(focusArea.center).toBounds(2 * focusArea.radiusMeters), {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      animate: false,
    });
  });
  useEffect(() => fitFocusArea(), [map, focusArea]);

  const reportCenter = useEffectEvent(() => {
    if (!map) return;
    const offset = { x: padding.left - padding.right, y: padding.top - padding.bottom };
    const { lat, lng } = map
      .containerPointToLatLng(map.getSize().add([offset.x, offset.y]).divideBy(2))
      .wrap();
    onCenterChange?.({ lat, lng });
  });
  useEffect(() => void map?.on('moveend', () => reportCenter()), [map]);

  useEffect(() => {
    if (!map) return;
    const layers = circles.map(({ center, radiusMeters, fillColor, strokeColor }) =>
      circle(center, {
        radius: radiusMeters,
        fillColor,
        fillOpacity: 1,
        color: strokeColor,
        weight: 1,
        interactive: false,
      }),
    );
    const group = layerGroup(layers).addTo(map);
    return () => void group.remove();
  }, [map, circles]);

  return (
    <div ref={mountMap} className="map">
      {map &&
        markers.map((marker, index) => (
          <FakeMarker key={marker.id} map={map} marker={marker} zIndex={index} />
        ))}
    </div>
  );
}
