/** Renders the app icons, the splash image and the watch's drawings from assets/expressions/. */
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORY = 'assets/expressions';
const ICON_DRAWING = 'mood-6.svg';
const INK_COLOR = '#2A2238';
/** The centre of ICON_DRAWING's artwork within its 200 × 200 view box. */
const ARTWORK_CENTER = { x: 100, y: 106 };
const WATCH_DRAWING_SIZE = 240;

const BACKGROUND = `
  <radialGradient id="sky" cy="0.42" r="0.75">
    <stop stop-color="#34406B"/><stop offset="1" stop-color="#0D0F1A"/>
  </radialGradient>
  <rect width="200" height="200" fill="url(#sky)"/>
  <path d="M0 158q25-12 50 0t50 0t50 0t50 0V200H0z" fill="#1C5560"/>
  <path d="M0 158q25-12 50 0t50 0t50 0t50 0" fill="none" stroke="#E8C468" stroke-width="3.5"/>`;

function readDrawing(fileName: string): string {
  return readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').replace(/<\/?svg[^>]*>/g, '');
}

function createPebble(scale: number): string {
  const { x, y } = ARTWORK_CENTER;
  const transform = `translate(100 100) scale(${scale}) translate(${-x} ${-y})`;
  return `<g transform="${transform}">${readDrawing(ICON_DRAWING)}</g>`;
}

/** A white shape with the ink lines cut out, for icons of which Android uses only the alpha. */
function createSilhouette(scale: number): string {
  const mask = createPebble(scale)
    .replace(/fill="([^"]+)"/g, (_, color) => `fill="${color === INK_COLOR ? '#000' : '#FFF'}"`)
    .replace(/<path[^>]* opacity="[^>]*>/g, '');
  return `<mask id="shape">${mask}</mask><rect width="200" height="200" fill="#FFF" mask="url(#shape)"/>`;
}

function writePng(outputFile: string, content: string, size: number): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">${content}</svg>`;
  const image = new Resvg(svg, {
    fitTo: { mode: 'width', value: size },
    font: { loadSystemFonts: false },
  }).render();
  mkdirSync(path.dirname(outputFile), { recursive: true });
  writeFileSync(outputFile, image.asPng());
}

writePng('assets/icons/icon.png', BACKGROUND + createPebble(0.9), 1024);
writePng('assets/icons/watch.png', BACKGROUND + createPebble(0.78), 1024);
// Android masks an adaptive icon to its central 61%.
writePng('assets/icons/adaptive-foreground.png', createPebble(0.58), 1024);
writePng('assets/icons/adaptive-monochrome.png', createSilhouette(0.58), 1024);
writePng('assets/icons/notification.png', createSilhouette(1.15), 96);
writePng('assets/icons/splash.png', createPebble(0.95), 768);
writePng('dev/public/favicon.png', createPebble(1.15), 64);

// Prebuild cannot rasterize SVG, so the watch target takes these renderings of the same files.
for (const fileName of readdirSync(SOURCE_DIRECTORY)) {
  const outputFile = `assets/watch/${path.basename(fileName, '.svg')}.png`;
  writePng(outputFile, readDrawing(fileName), WATCH_DRAWING_SIZE);
}
