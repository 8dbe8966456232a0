// Exports the Android and iOS release bundles, and checks their contents and size.
const { execSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTES = 2_900_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\//;

function readJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

execSync('npx expo export --platform android --platform ios --source-maps', {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  const { sources } = readJson(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  const byteCount = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode from ${sources.length} files`);

  if (!sources.includes('/App.tsx')) {
    throw new Error(`${platform} source map lacks /App.tsx, so its paths cannot be checked`);
  }
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle includes ${developmentSources.join(', ')}`);
  }
  if (platform === 'android' && byteCount > MAX_ANDROID_BYTES) {
    throw new Error(
      `android bundle must be at most ${MAX_ANDROID_BYTES} bytes, received ${byteCount}`,
    );
  }
}
