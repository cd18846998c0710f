// Draws the app's icons and pictures from the SVG files in assets. Run it again after changing one.
import { Buffer } from 'node:buffer';
import sharp from 'sharp';

const BLACK = '#0c0c0e';
const CLEAR = '#00000000';

async function draw(file, { side, share, background, corner = 0 }) {
  const inner = Math.round(side * share);
  const mark = await sharp('assets/mark.svg', { density: 900 }).resize(inner).toBuffer();
  const tile = `<svg width="${side}" height="${side}"><rect width="100%" height="100%" rx="${side * corner}" fill="${background}"/></svg>`;
  await sharp(Buffer.from(tile))
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(`assets/${file}`);
}

await draw('mark.png', { side: 144, share: 1, background: CLEAR });
await draw('icon.png', { side: 1024, share: 0.64, background: BLACK });
// Android may mask away all but the middle 61%.
await draw('adaptive-icon.png', { side: 1024, share: 0.42, background: CLEAR });
await draw('splash.png', { side: 512, share: 0.62, background: CLEAR });
await draw('favicon.png', { side: 96, share: 0.76, background: BLACK, corner: 0.22 });
await sharp('assets/standing-horse.svg', { density: 288 }).png({ palette: true }).toFile('assets/standing-horse.png');
