import { createCanvas } from '@napi-rs/canvas';
import RBush, { type BBox } from 'rbush';
import { LABEL_STYLES, setLabelFont, type LabelStyleName } from './label-styles';
import type { Label } from './map-source';
import { projectPosition } from './mercator';

/** Distances in points. */
const LABEL_GAP = 10;
const REPEATED_TEXT_GAP = 130;

/** A label's centre and bounding box, in points from the world's north-west corner. */
interface PositionedLabel extends BBox {
  text: string;
  style: LabelStyleName;
  x: number;
  y: number;
  angleRadians: number;
}

export type LabelIndex = RBush<PositionedLabel>;

const measuringContext = createCanvas(1, 1).getContext('2d');

/** Lays out a whole zoom level at once, so that a label continues across the edges of tiles. */
export function layOutLabels(labels: Label[], zoom: number): LabelIndex {
  const index = new RBush<PositionedLabel>();
  for (const label of labels) {
    if (zoom < label.minZoom || zoom > (label.maxZoom ?? zoom)) continue;
    const candidate = positionLabel(label, zoom);
    if (!candidate || index.collides(expandBox(candidate, LABEL_GAP))) continue;
    const nearbyLabels = index.search(expandBox(candidate, REPEATED_TEXT_GAP));
    if (nearbyLabels.every(({ text }) => text !== candidate.text)) index.insert(candidate);
  }
  return index;
}

function positionLabel(label: Label, zoom: number): PositionedLabel | null {
  const { fontSize: height, isUppercase } = LABEL_STYLES[label.style];
  const text = isUppercase ? label.text.toUpperCase() : label.text;
  setLabelFont(measuringContext, label.style);
  const { width } = measuringContext.measureText(text);

  let angleRadians = 0;
  if (label.baseline) {
    const start = projectPosition(label.baseline[0], zoom);
    const end = projectPosition(label.baseline[1], zoom);
    if (Math.hypot(end.x - start.x, end.y - start.y) < width) return null;
    angleRadians = Math.atan((end.y - start.y) / (end.x - start.x));
  }

  const { x, y } = projectPosition(label.position, zoom);
  const cosine = Math.cos(angleRadians);
  const sine = Math.abs(Math.sin(angleRadians));
  const halfWidth = (width * cosine + height * sine) / 2;
  const halfHeight = (width * sine + height * cosine) / 2;
  const box = {
    minX: x - halfWidth,
    minY: y - halfHeight,
    maxX: x + halfWidth,
    maxY: y + halfHeight,
  };
  return { ...box, text, style: label.style, x, y, angleRadians };
}

export function expandBox({ minX, minY, maxX, maxY }: BBox, margin: number): BBox {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin };
}
