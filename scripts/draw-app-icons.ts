// Regenerates apps/mobile/assets: npx tsx scripts/draw-app-icons.ts
import path from 'node:path';
import { GRADIENTS } from '@all-one/mobile/src/ui/theme/hues';
import sharp from 'sharp';
import { MOBILE_DIRECTORY } from './run-expo';

const IMAGE_SIZE_PIXELS = 1024;

// All shapes use a 100 × 100 canvas whose origin is its centre.
const DEFINITIONS = `
  <linearGradient id="brand" x1="0.3" y1="0" x2="0.7" y2="1">
    <stop offset="0" stop-color="${GRADIENTS.brand[0]}" />
    <stop offset="1" stop-color="${GRADIENTS.brand[1]}" />
  </linearGradient>
  <g id="bubble" fill="none" stroke="white" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M-11.5 24.4A27 27 0 1 0-24.4 11.5L-27.5 27.5Z" />
    <path d="M-6 -6.5L2.5 -12V12" />
  </g>`;

function drawBackground(cornerRadius: number): string {
  return `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#brand)" />`;
}

function drawBubble(scale: number): string {
  return `<use href="#bubble" transform="scale(${scale})" />`;
}

const IMAGES = {
  'icon.png': drawBackground(0) + drawBubble(1),
  'splash.png': drawBackground(33) + drawBubble(0.9),
  'adaptive-background.png': drawBackground(0),
  // Android's masks keep only a centred circle with 61% of the width.
  'adaptive-foreground.png': drawBubble(0.64),
  'notification-icon.png': drawBubble(1.5),
};

for (const [fileName, shapes] of Object.entries(IMAGES)) {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" width="${IMAGE_SIZE_PIXELS}">
      <defs>${DEFINITIONS}</defs>${shapes}
    </svg>`;
  await sharp(Buffer.from(svg)).toFile(path.join(MOBILE_DIRECTORY, 'assets', fileName));
}
