/** Checks the exported iOS and Android bundles in dist/ against their source maps. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench)\//;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);
  const mapFile = path.join(directory, mapName);

  const { sources } = JSON.parse(readFileSync(mapFile, 'utf8')) as { sources: string[] };
  if (!sources.includes('/app/App.tsx')) throw new Error(`${mapFile} does not list /app/App.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }

  const megabytes = statSync(mapFile.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${sources.length} sources, none from dev/, ${megabytes.toFixed(2)} MB`);
}
