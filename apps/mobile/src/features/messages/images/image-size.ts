import { fitContainer, type Size } from 'react-native-zoom-toolkit';

const MAX_BUBBLE_IMAGE_SIZE = { width: 250, height: 320 };
// A narrower or flatter image is cropped, so that its caption and controls fit.
const MIN_ASPECT_RATIO = 9 / 16;
const MAX_ASPECT_RATIO = 2.4;

export function getBubbleImageSize({ width, height }: Size<number>): Size<number> {
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  return fitContainer(aspectRatio, MAX_BUBBLE_IMAGE_SIZE);
}
