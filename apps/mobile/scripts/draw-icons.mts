// Draws every icon from the mark's outline and the theme's colours: `npm run icons`.
import { writeFile } from 'node:fs/promises';
import { chromium } from '@playwright/test';
import { findChromium } from '../../api/src/testing/programs';
import { MARK } from '../src/ui/mark-shape';
import { dark, light } from '../src/ui/theme/colours';

interface Drawing {
  /** How much of the picture's width the mark takes. */
  share: number;
  ink: { text: string; accent: string };
  ground?: string;
  rounded?: boolean;
}

function svgOf({ share, ink, ground = 'none', rounded }: Drawing): string {
  const side = Math.round(MARK.size / share);
  const margin = (side - MARK.size) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">
  <title>Kickstand</title>
  <rect width="${side}" height="${side}" rx="${rounded ? side / 5 : 0}" fill="${ground}"/>
  <g transform="translate(${margin} ${margin})">
    <path fill="${ink.text}" d="${MARK.body}"/>
    <path fill="${ink.accent}" d="${MARK.stand}"/>
  </g>
</svg>
`;
}

const tile = { ink: dark, ground: dark.ground };
const silhouette = { text: '#FFFFFF', accent: '#FFFFFF' };

const pictures: [file: string, pixels: number, Drawing][] = [
  ['assets/icon.png', 1024, { ...tile, share: 0.64 }],
  // Android may crop all but a central circle of 61%, and a web manifest's mask all but 80%.
  ['assets/adaptive-icon.png', 1024, { ink: dark, share: 0.48 }],
  ['assets/monochrome-icon.png', 1024, { ink: silhouette, share: 0.48 }],
  ['assets/notification-icon.png', 96, { ink: silhouette, share: 0.92 }],
  ['assets/splash-light.png', 512, { ink: light, share: 0.75 }],
  ['assets/splash-dark.png', 512, { ink: dark, share: 0.75 }],
  ['web/public/icon-192.png', 192, { ...tile, share: 0.64 }],
  ['web/public/icon-512.png', 512, { ...tile, share: 0.64 }],
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [path, pixels, drawing] of pictures) {
  const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
  await page.setContent(`<body style="margin: 0; display: grid">${svgOf(drawing)}`);
  await page.screenshot({ path, omitBackground: !drawing.ground });
}
await browser.close();
await writeFile('web/public/favicon.svg', svgOf({ ...tile, share: 0.72, rounded: true }));
