// Draws the logo, the icons and the sign-in backdrop. Run `node assets/draw.mjs` after changing them.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const GOLD = '#e0a83a';
const CREAM = '#f7f1e8';
const EARTH = '#3d2817';

/** A pithead frame standing on the ruled lines of a log, in a box of 100. */
const mark = `<g fill="none" stroke-linecap="round" stroke-linejoin="round">
  <g stroke="${GOLD}" stroke-width="5">
    <circle cx="42" cy="20" r="13"/><path d="M42 20 26 66M42 20 58 66M32 49h20M54 14l30 52"/>
  </g>
  <circle cx="42" cy="20" r="4.5" fill="${GOLD}"/>
  <path d="M10 67h80M10 80h46M10 93h34" stroke="${CREAM}" stroke-width="5.5"/>
  <path d="m66 87 7 7 16-16" stroke="${GOLD}" stroke-width="6"/>
</g>`;

function badge(scale, ground = '') {
  const inset = 50 - 50 * scale;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${ground}
    <g transform="translate(${inset} ${inset}) scale(${scale})">${mark}</g></svg>`;
}

/** The benches of an open pit at dusk, each lower and darker than the last. */
function backdrop() {
  const benches = ['#6d431c', '#593618', '#482c15', '#392312', '#2c1b0f', '#21150c', '#17100a'].map((fill, depth) => {
    const rim = 520 + depth * 130;
    const half = 560 - depth * 52;
    const edge = `M0 ${rim - 40}L${600 - half} ${rim - 20}l46 74Q600 ${rim + 150} ${600 + half - 46} ${rim + 40}l46-78L1200 ${rim - 70}`;
    return `<path d="${edge}V1600H0z" fill="${fill}"/><path d="${edge}" fill="none" stroke="${GOLD}" stroke-opacity=".3" stroke-width="2"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <linearGradient id="dusk" x2="0" y2="1"><stop stop-color="#17100a"/><stop offset=".45" stop-color="#3d2817"/><stop offset="1" stop-color="#b8722e"/></linearGradient>
    <rect width="1200" height="700" fill="url(#dusk)"/>${benches.join('')}</svg>`;
}

const square = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${EARTH}"/>`;
const picture = (svg) => sharp(Buffer.from(svg));
const here = (name) => fileURLToPath(new URL(name, import.meta.url));

await picture(badge(0.66, square(0)))
  .removeAlpha()
  .toFile(here('icon.png'));
for (const side of [192, 512])
  await sharp(here('icon.png'))
    .resize(side)
    .toFile(here(`../public/icon-${side}.png`));
await picture(badge(0.48)).toFile(here('adaptive-icon.png'));
await picture(badge(0.66)).toFile(here('splash-icon.png'));
await picture(badge(0.8, square(20)))
  .resize(96)
  .toFile(here('favicon.png'));
await picture(badge(1)).resize(288).toFile(here('logo.png'));
await picture(backdrop()).jpeg({ quality: 82 }).toFile(here('backdrop.jpg'));
