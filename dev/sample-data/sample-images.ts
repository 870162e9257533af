import sharp from 'sharp';

const SCENES = {
  sunset: { sky: ['#5566C8', '#C896B4', '#FFB98A'], sun: '#FFF1CF', hills: ['#5D5A9A', '#2E3165'] },
  morning: {
    sky: ['#4FA3E8', '#A9DBF5', '#F4F0D9'],
    sun: '#FFFFFF',
    hills: ['#5FA58A', '#23624F'],
  },
};

export type SceneName = keyof typeof SCENES;

/** Draws a mountain landscape as a JPEG file of 1200 by 800 pixels. */
export function drawScene(name: SceneName): Promise<Buffer> {
  const { sky, sun, hills } = SCENES[name];
  const stops = sky.map((color, index) => `<stop offset="${index * 0.38}" stop-color="${color}"/>`);
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
      <linearGradient id="sky" x2="0" y2="1">${stops.join('')}</linearGradient>
      <rect width="1200" height="800" fill="url(#sky)"/>
      <circle cx="800" cy="420" r="85" fill="${sun}"/>
      <path d="M0 560 240 290 450 510 590 400 820 580 1010 430 1200 550V800H0Z" fill="${hills[0]}"/>
      <path d="M0 650 330 520 650 650 930 560 1200 650V800H0Z" fill="${hills[1]}"/>
    </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
