import type { MapMarker } from '@all-one/mobile/src/platform/maps';
import { divIcon, Marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

/** Leaflet orders markers by their y coordinate in pixels, which this step must exceed. */
const Z_INDEX_STEP = 10_000;

interface FakeMarkerProps {
  map: LeafletMap;
  marker: MapMarker;
  zIndex: number;
}

export function FakeMarker({ map, marker, zIndex }: FakeMarkerProps): ReactElement {
  const { coordinates, frame, label, content, onPress } = marker;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() => {
    const icon = divIcon({
      html: element,
      className: 'map-marker',
      iconSize: [frame.width, frame.height],
      iconAnchor: [frame.width / 2, frame.anchorY],
    });
    return new Marker(coordinates, { icon, keyboard: false });
  });

  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);

  useEffect(() => {
    layer.setLatLng(coordinates).setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [layer, coordinates, zIndex]);

  return createPortal(
    <div role={onPress ? 'button' : 'img'} aria-label={label} onClick={onPress}>
      {content}
    </div>,
    element,
  );
}
