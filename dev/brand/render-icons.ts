/** Renders the app icons from the SVG marks. Usage: npx tsx dev/brand/render-icons.ts */
import path from 'node:path';

import sharp from 'sharp';

const BRAND_BLUE = '#2563EB';
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets/images');

const BACKGROUND_SHAPES = {
  none: '',
  square: `<rect width="100%" height="100%" fill="${BRAND_BLUE}"/>`,
  rounded: `<rect width="100%" height="100%" rx="23%" fill="${BRAND_BLUE}"/>`,
};

interface IconSpecification {
  name: string;
  markFile: string;
  size: number;
  /** Width of the mark's canvas as a fraction of `size`. */
  markScale: number;
  background: keyof typeof BACKGROUND_SHAPES;
}

/** Keeps the mark's corners inside Android's safe zone, a 66 dp circle on a 108 dp canvas. */
const ANDROID_LAYER = { size: 1024, markScale: 0.64, background: 'none' } as const;

const ICONS: IconSpecification[] = [
  { name: 'icon', markFile: 'mark.svg', size: 1024, markScale: 1, background: 'square' },
  { name: 'splash-icon', markFile: 'mark.svg', size: 512, markScale: 1, background: 'rounded' },
  { name: 'favicon', markFile: 'mark.svg', size: 96, markScale: 1, background: 'rounded' },
  { name: 'adaptive-icon', markFile: 'mark.svg', ...ANDROID_LAYER },
  { name: 'monochrome-icon', markFile: 'mark-monochrome.svg', ...ANDROID_LAYER },
];

async function renderIcon(icon: IconSpecification): Promise<void> {
  const mark = await sharp(path.join(import.meta.dirname, icon.markFile))
    .resize(Math.round(icon.size * icon.markScale))
    .toBuffer();
  const backgroundSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="${icon.size}" height="${icon.size}">
    ${BACKGROUND_SHAPES[icon.background]}
  </svg>`;
  const image = sharp(Buffer.from(backgroundSvg)).composite([{ input: mark }]);
  if (icon.background === 'square') {
    // App Store Connect rejects an icon that has an alpha channel.
    image.removeAlpha();
  }
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${icon.name}.png`));
}

await Promise.all(ICONS.map(renderIcon));
