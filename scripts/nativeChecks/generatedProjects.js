const { execFileSync } = require('node:child_process');
const { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = [
  'app.config.js',
  'app.json',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src',
];

// `expo prebuild` rewrites package.json, ios/ and android/, so it must not run in the checkout.
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'roadstow-prebuild-'));

function getProjectPath(relativePath) {
  return path.join(outputDirectory, relativePath);
}

function readProjectFile(relativePath) {
  return readFileSync(getProjectPath(relativePath), 'utf8');
}

function runExpoBinary(binaryName, args) {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${binaryName}`), ...args], {
    cwd: outputDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function generateProjects() {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), getProjectPath(name), { recursive: true });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    getProjectPath('node_modules'),
    'junction',
  );
  runExpoBinary('cli', ['prebuild', '--no-install']);
}

function removeProjects() {
  rmSync(outputDirectory, { recursive: true });
}

/** Returns the package names of the Expo modules that are linked on `platform`. */
function getAutolinkedModuleNames(platform) {
  const output = runExpoBinary('autolinking', ['resolve', '--platform', platform, '--json']);
  return JSON.parse(output).modules.map(({ packageName }) => packageName);
}

module.exports = {
  generateProjects,
  getAutolinkedModuleNames,
  getProjectPath,
  readProjectFile,
  removeProjects,
};
