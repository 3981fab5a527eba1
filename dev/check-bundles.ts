import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { runExpo } from './runExpo';

const OUTPUT_DIRECTORY = 'build/native';
const MAX_ANDROID_BYTECODE_BYTES = 3_700_000;

// The Hermes compiler ships for x86-64 only on Linux.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function checkBundle(platform: string): void {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  if (!mapName) throw new Error(`${bundleDirectory} has no source map.`);
  const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^\/?bootstrap\//.test(source))) throw new Error(`${mapName} lists no app source.`);

  const devSources = sources.filter((source) => /^\/?(dev|testing|e2e)\//.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);

  const byteCount = statSync(path.join(bundleDirectory, mapName.replace(/\.map$/, ''))).size;
  console.log(`${platform}: ${byteCount} bytes of ${hasHermesCompiler ? 'bytecode' : 'JavaScript'}, no dev/ file`);
  if (platform === 'android' && hasHermesCompiler && byteCount > MAX_ANDROID_BYTECODE_BYTES) {
    throw new Error(`The Android bytecode has ${byteCount} bytes, over the limit of ${MAX_ANDROID_BYTECODE_BYTES}.`);
  }
}

runExpo(
  `export --platform android --platform ios --source-maps --output-dir ${OUTPUT_DIRECTORY} ${hasHermesCompiler ? '' : '--no-bytecode'}`,
);
['android', 'ios'].forEach(checkBundle);
