/** Converts assets/expressions/*.svg to the flat path lists in assets/expressions.json. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { optimize, type CustomPlugin } from 'svgo';

const SOURCE_DIRECTORY = 'assets/expressions';
const OUTPUT_FILE = 'assets/expressions.json';
const SUPPORTED_ATTRIBUTES = ['d', 'fill', 'opacity'];

/** Applies transforms and merges adjacent paths, because each path is a native view. */
function flattenDrawing(fileName: string): Record<string, string>[] {
  const paths: Record<string, string>[] = [];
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
  flattenDrawing(fileName),
]);
writeFileSync(OUTPUT_FILE, `${JSON.stringify(Object.fromEntries(drawings), null, 1)}\n`);
