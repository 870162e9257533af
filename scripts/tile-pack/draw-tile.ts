import { TILE_SIZE_PIXELS } from '@all-one/mobile/src/platform/tile-format';
import { createCanvas } from '@napi-rs/canvas';
import type { BBox } from 'geojson';
import sharp from 'sharp';
import { expandBox, type LabelIndex } from './label-layout';
import { LABEL_STYLES, setLabelFont } from './label-styles';
import { MIN_REGION_ZOOM, type Layer } from './map-source';
import { projectPosition, TILE_SIZE_POINTS, type TileAddress } from './mercator';
import type { Palette, PaletteColor } from './palettes';
import { tracePath, traceRoundedPath, type Vertex } from './trace-path';

const HALO_WIDTH_POINTS = 3;

export interface Scene {
  /** Null leaves the tile transparent where no layer covers it. */
  background: PaletteColor | null;
  layers: Layer[];
  labels: LabelIndex;
  palette: Palette;
}

const context = createCanvas(TILE_SIZE_PIXELS, TILE_SIZE_PIXELS).getContext('2d');

/** Returns the tile as a PNG file. */
export function drawTile(tile: TileAddress, scene: Scene): Promise<Buffer> {
  context.reset();
  context.scale(TILE_SIZE_PIXELS / TILE_SIZE_POINTS, TILE_SIZE_PIXELS / TILE_SIZE_POINTS);
  context.lineCap = 'round';
  context.lineJoin = 'round';

  if (scene.background) {
    context.fillStyle = scene.palette[scene.background];
    context.fillRect(0, 0, TILE_SIZE_POINTS, TILE_SIZE_POINTS);
  }
  for (const layer of scene.layers) drawLayer(tile, layer, scene.palette);
  drawLabels(tile, scene);

  const { data, width, height } = context.getImageData(0, 0, TILE_SIZE_PIXELS, TILE_SIZE_PIXELS);
  // The many world tiles have few colours, and a palette of 16 halves their size.
  const colorCount = tile.zoom < MIN_REGION_ZOOM ? 16 : 256;
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png({ palette: true, colors: colorCount, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}

function drawLayer({ zoom, x, y }: TileAddress, layer: Layer, palette: Palette): void {
  if (zoom < (layer.minZoom ?? zoom) || zoom > (layer.maxZoom ?? zoom)) return;
  context.save();
  if (layer.clipBounds) clipToBounds({ zoom, x, y }, layer.clipBounds);
  context.fillStyle = palette[layer.color];
  context.strokeStyle = palette[layer.color];

  for (const { geometry, tags } of layer.index.getTile(zoom, x, y)?.features ?? []) {
    // Natural Earth gives each feature the zoom level from which it is worth drawing.
    if (zoom < Math.floor(Number(tags?.min_zoom))) continue;
    // The declared type is that of a point feature. Lines and polygons have one more level.
    const lines = geometry as unknown as Vertex[][];
    if (layer.isRounded) traceRoundedPath(context, lines);
    else tracePath(context, lines);
    if (layer.getLineWidth) {
      context.lineWidth = layer.getLineWidth(zoom);
      context.stroke();
    } else {
      context.fill('evenodd');
    }
  }
  context.restore();
}

function clipToBounds({ zoom, x, y }: TileAddress, [west, south, east, north]: BBox): void {
  const topLeft = projectPosition([west, north], zoom);
  const bottomRight = projectPosition([east, south], zoom);
  context.beginPath();
  context.rect(
    topLeft.x - x * TILE_SIZE_POINTS,
    topLeft.y - y * TILE_SIZE_POINTS,
    bottomRight.x - topLeft.x,
    bottomRight.y - topLeft.y,
  );
  context.clip();
}

function drawLabels(tile: TileAddress, { labels, palette }: Scene): void {
  const minX = tile.x * TILE_SIZE_POINTS;
  const minY = tile.y * TILE_SIZE_POINTS;
  const tileBox = { minX, minY, maxX: minX + TILE_SIZE_POINTS, maxY: minY + TILE_SIZE_POINTS };
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.lineWidth = HALO_WIDTH_POINTS;
  context.strokeStyle = palette.land;

  for (const label of labels.search(expandBox(tileBox, HALO_WIDTH_POINTS))) {
    context.save();
    context.translate(label.x - minX, label.y - minY);
    context.rotate(label.angleRadians);
    setLabelFont(context, label.style);
    context.fillStyle = palette[LABEL_STYLES[label.style].color];
    context.strokeText(label.text, 0, 0);
    context.fillText(label.text, 0, 0);
    context.restore();
  }
}
