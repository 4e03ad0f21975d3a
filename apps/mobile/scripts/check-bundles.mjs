// Exports the production bundles, and fails if one holds development code or exceeds the size limit.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE = /apps\/mobile\/(dev|test|e2e)\/|\.test\.tsx?$|node_modules\/react-native-web\//;

const projectDirectory = path.dirname(import.meta.dirname);
const outputDirectory = path.join(projectDirectory, 'dist');

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlag = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';

execSync(`npx expo export --platform android --platform ios --source-maps ${bytecodeFlag}`, {
  cwd: projectDirectory,
  stdio: 'inherit',
  env: { API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
});

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson(`${bundlePath}.map`);
  const { size } = statSync(bundlePath);

  const hasEntry = sources.some((source) => source.endsWith('apps/mobile/index.tsx'));
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.ok(hasEntry, `The ${platform} source map does not list apps/mobile/index.tsx`);
  assert.deepEqual(developmentSources, [], `The ${platform} bundle holds ${developmentSources.join(', ')}`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/ or test/`);
}
