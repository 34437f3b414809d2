/** Converts assets/expressions/*.svg to the flat path lists in assets/expressions.json. */
import { Resvg } from '@resvg/resvg-js';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { optimize, type CustomPlugin } from 'svgo';

const SOURCE_DIRECTORY = 'assets/expressions';
const OUTPUT_FILE = 'assets/expressions.json';
const SUPPORTED_ATTRIBUTES = ['d', 'fill', 'opacity'];

/** The largest change in a colour channel that still counts as anti-aliasing. */
const MAX_CHANNEL_DIFFERENCE = 24;

type PathAttributes = Record<string, string>;

function renderPixels(paths: PathAttributes[]): Buffer {
  const elements = paths.map(
    ({ d, fill, opacity = 1 }) => `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200">${elements.join('')}</svg>`;
  const options = { fitTo: { mode: 'zoom', value: 3 }, font: { loadSystemFonts: false } } as const;
  return new Resvg(svg, options).render().pixels;
}

/** Each path is a native view, so paths of one colour are merged wherever the picture stays the same. */
function mergePaths(paths: PathAttributes[]): PathAttributes[] {
  const expectedPixels = renderPixels(paths);
  const isSamePicture = (candidate: PathAttributes[]): boolean =>
    renderPixels(candidate).every(
      (channel, index) =>
        Math.abs(channel - (expectedPixels[index] ?? 0)) <= MAX_CHANNEL_DIFFERENCE,
    );

  let mergedPaths: PathAttributes[] = [];
  paths.forEach((next, index) => {
    // "M0 0" resets the position, because a path's data may start with a relative move.
    const candidates = mergedPaths
      .filter(({ fill, opacity }) => fill === next.fill && opacity === next.opacity)
      .map((target) =>
        mergedPaths.map((other) =>
          other === target ? { ...other, d: `${other.d}M0 0${next.d}` } : other,
        ),
      );
    mergedPaths = candidates.findLast((candidate) =>
      isSamePicture([...candidate, ...paths.slice(index + 1)]),
    ) ?? [...mergedPaths, next];
  });
  return mergedPaths;
}

/** Returns the drawing's paths with their groups' transforms applied. */
function flattenDrawing(fileName: string): PathAttributes[] {
  const paths: PathAttributes[] = [];
  const collectPaths: CustomPlugin = {
    name: 'collectPaths',
    fn: () => ({
      element: {
        enter: ({ name, attributes }) => {
          if (name === 'svg') return;
          const isSupported = Object.keys(attributes).every((attribute) =>
            SUPPORTED_ATTRIBUTES.includes(attribute),
          );
          if (name !== 'path' || !isSupported) {
            throw new Error(`${fileName}: <${name}> did not flatten to a plain path`);
          }
          paths.push(attributes);
        },
      },
    }),
  };
  const source = readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
  const { data } = optimize(source, { multipass: true, floatPrecision: 2 });
  optimize(data, { plugins: [collectPaths] });
  return paths;
}

const drawings = readdirSync(SOURCE_DIRECTORY).map((fileName) => [
  path.basename(fileName, '.svg'),
  mergePaths(flattenDrawing(fileName)),
]);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(Object.fromEntries(drawings), null, 1)}\n`);
