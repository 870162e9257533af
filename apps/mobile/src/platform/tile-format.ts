/** A tile covers 256 points, at two pixels per point. */
export const TILE_SIZE_PIXELS = 512;

/** The highest zoom level in the tile pack. A map enlarges those tiles beyond it. */
export const MAX_TILE_ZOOM = 17;
