import { convertToRadians, type Coordinates } from '@all-one/protocol';

/** The height of a row of cells: 500 m of latitude. */
const CELL_SIZE_DEGREES = 0.0045;
const ROW_COUNT = Math.round(180 / CELL_SIZE_DEGREES);
const STORED_DECIMAL_COUNT = 3;

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(STORED_DECIMAL_COUNT));
}

/**
 * Returns the centre of the fixed cell that contains a position. Rows nearer a pole have fewer
 * columns, so a cell is about 500 m wide at every latitude.
 */
export function snapToCell({ lat, lng }: Coordinates): Coordinates {
  const rowIndex = Math.min(Math.floor((lat + 90) / CELL_SIZE_DEGREES), ROW_COUNT - 1);
  const centerLat = (rowIndex + 0.5) * CELL_SIZE_DEGREES - 90;

  const columnCount = Math.round((360 * Math.cos(convertToRadians(centerLat))) / CELL_SIZE_DEGREES);
  // The remainder puts longitudes 180 and -180 in the same column.
  const columnIndex = Math.floor(((lng + 180) / 360) * columnCount) % columnCount;
  const centerLng = ((columnIndex + 0.5) / columnCount) * 360 - 180;

  return { lat: roundDegrees(centerLat), lng: roundDegrees(centerLng) };
}
