import {
  ApiError,
  type AttachmentVariant,
  type ImagePurpose,
  MAX_IMAGE_PIXELS,
} from '@all-one/protocol';
import createLimit from 'p-limit';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const JPEG_QUALITY = 82;
const THUMBHASH_SIZE_PIXELS = 64;
const SIZES = {
  message: { fullPixels: 2560, thumbnailPixels: 800 },
  avatar: { fullPixels: 640, thumbnailPixels: 192 },
} satisfies Record<ImagePurpose, object>;

// Leaves half of Node's four worker threads to file access and DNS.
const limitConcurrency = createLimit(2);

export interface ProcessedImage {
  width: number;
  height: number;
  thumbhash: string;
  files: Record<AttachmentVariant, Buffer>;
}

function fitInside(sizePixels: number): ResizeOptions {
  return { width: sizePixels, height: sizePixels, fit: 'inside', withoutEnlargement: true };
}

function rejectUndecodableImage(): never {
  throw new ApiError(
    'invalid_image',
    `The file is not an intact image in a format of ${ACCEPTED_FORMATS.join(', ')}`,
  );
}

/** Checks the header only, so that a huge image is refused before it is decoded. */
async function readDimensions(content: Buffer): Promise<{ width: number; height: number }> {
  if (content.length === 0) rejectUndecodableImage();
  const { format, width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodableImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectUndecodableImage();
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `The image has ${width}x${height} pixels; the limit is ${MAX_IMAGE_PIXELS}`;
    throw new ApiError('image_too_large', message);
  }
  return { width, height };
}

/** Returns the upright, opaque pixels at their stored size. Raw pixels carry no metadata. */
async function decodeImage(content: Buffer, purpose: ImagePurpose): Promise<Sharp> {
  const { width, height } = await readDimensions(content);
  const { fullPixels } = SIZES[purpose];
  const squarePixels = Math.min(width, height, fullPixels);
  const { data, info } = await sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(
      purpose === 'avatar' ? { width: squarePixels, height: squarePixels } : fitInside(fullPixels),
    )
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUndecodableImage);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function computeThumbhash(image: Sharp): Promise<string> {
  const { data, info } = await image
    .resize(fitInside(THUMBHASH_SIZE_PIXELS))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

/** Decodes an uploaded image and encodes it again as JPEG, in each variant. */
export function processImage(content: Buffer, purpose: ImagePurpose): Promise<ProcessedImage> {
  return limitConcurrency(async () => {
    const image = (await decodeImage(content, purpose)).jpeg({ quality: JPEG_QUALITY });
    const full = await image.clone().toBuffer({ resolveWithObject: true });
    const thumbnail = await image
      .clone()
      .resize(fitInside(SIZES[purpose].thumbnailPixels))
      .toBuffer();
    return {
      width: full.info.width,
      height: full.info.height,
      thumbhash: await computeThumbhash(sharp(thumbnail)),
      files: { full: full.data, thumbnail },
    };
  });
}
