import type { Coordinates } from '@all-one/protocol';
import type { ComponentType, ReactElement } from 'react';
import type { ColorScheme } from '../ui/theme';

export interface MapArea {
  center: Coordinates;
  radiusMeters: number;
}

/** A marker's size in points. Its coordinates lie at half its width, `anchorY` below its top. */
export interface MarkerFrame {
  width: number;
  height: number;
  anchorY: number;
}

export interface MapMarker {
  /** A marker that keeps its id moves to new coordinates with an animation. */
  id: string;
  coordinates: Coordinates;
  /** What a screen reader announces. */
  label: string;
  frame: MarkerFrame;
  /** Android draws this into a bitmap of the frame's size, so it cannot animate or take presses. */
  content: ReactElement;
  onPress?: () => void;
}

export interface MapCircle extends MapArea {
  id: string;
  fillColor: string;
  strokeColor: string;
}

export interface MapViewProps {
  colorScheme: ColorScheme;
  /** The map moves to fit this area whenever the object's identity changes. */
  focusArea: MapArea;
  /** The points at each edge that other views cover. `focusArea` fits in the remainder. */
  padding: { top: number; right: number; bottom: number; left: number };
  /** A later marker is drawn above an earlier one. */
  markers: MapMarker[];
  circles: MapCircle[];
  isInteractive: boolean;
  /** Receives the centre of the padded area after each movement by the user. */
  onCenterChange?: (center: Coordinates) => void;
}

export interface Maps {
  /** False in a build that cannot show a map. */
  isSupported: boolean;
  /** Makes the tile pack readable for `MapView`. */
  loadTiles(colorScheme: ColorScheme): Promise<void>;
  /** Fills its parent. Requires `isSupported` and loaded tiles. */
  MapView: ComponentType<MapViewProps>;
}
