const { readdirSync } = require('node:fs');
const path = require('node:path');

const DRAWING_DIRECTORY = '../../assets/watch';

const images = readdirSync(path.join(__dirname, DRAWING_DIRECTORY)).map((fileName) => [
  path.basename(fileName, '.png'),
  { '2x': `${DRAWING_DIRECTORY}/${fileName}` },
]);

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'TidemarkWatch',
  displayName: 'Tidemark',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/watch.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
  colors: {
    $accent: '#E8C468',
    onAccent: '#1A1505',
    pain: '#F6A08A',
    mood: '#7FD3CE',
    success: '#86D19A',
    danger: '#FF9C9C',
  },
  images: Object.fromEntries(images),
};
