import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './commands';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['android', 'ios'];
const APP_MODULE = '/src/App.tsx';
const DEVELOPMENT_MODULE_PATTERN =
  /^\/(dev|test|e2e|node_modules\/(maplibre-gl|react-native-web))\//;

function listBundledModules(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

process.env.EXPO_OFFLINE = '1';
runCommand(`expo export --source-maps --output-dir ${OUTPUT_DIRECTORY}`);

for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  if (!modules.includes(APP_MODULE)) {
    throw new Error(`The ${platform} source map does not list ${APP_MODULE}`);
  }
  const developmentModules = modules.filter((module) => DEVELOPMENT_MODULE_PATTERN.test(module));
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentModules.join(', ')}`,
    );
  }
  console.log(`${platform}: ${modules.length} modules, none for development only`);
}
