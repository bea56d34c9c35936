// Exports the iOS and Android release bundles and checks their contents and size.
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;

// Hermes has no bytecode compiler for Linux on Arm.
const HAS_BYTECODE_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles() {
  const options = ['--source-maps', ...(HAS_BYTECODE_COMPILER ? [] : ['--no-bytecode'])];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
  });
}

function checkBundle(platform) {
  const directory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapPath = path.join(
    directory,
    readdirSync(directory).find((fileName) => fileName.endsWith('.map')),
  );
  const { sources } = JSON.parse(readFileSync(mapPath));
  const { size } = statSync(mapPath.replace(/\.map$/, ''));
  const devSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));

  if (!sources.includes('/App.js'))
    throw new Error(`The ${platform} source map does not list /App.js`);
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}`);
  if (size > MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, nothing from dev/`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
