import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const PACKAGE_DIRECTORY = path.dirname(require.resolve('expo-widgets/package.json'));

let runtime;

// The command of expo-widgets/scripts/build-bundle.mjs. That script deletes and rewrites one
// directory in node_modules, which is not safe with parallel workers.
function buildRuntimeSource() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'roadstow-widget-runtime-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const args = [
    require.resolve('expo/bin/cli'),
    'export:embed',
    '--platform=ios',
    `--entry-file=${path.join(PACKAGE_DIRECTORY, 'bundle/index.ts')}`,
    `--bundle-output=${bundlePath}`,
    '--dev=false',
    '--skip-server',
  ];
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OVERRIDE_METRO_CONFIG: path.join(PACKAGE_DIRECTORY, 'metro.config.js'),
  };
  try {
    execFileSync(process.execPath, args, { env, stdio: 'pipe' });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function createRuntime() {
  const context = createContext();
  runInContext(buildRuntimeSource(), context);
  return context;
}

/** Evaluates `layoutSource` in the JavaScript runtime of the widget extension. */
export function renderLayout(layoutSource, props, environment) {
  runtime ??= createRuntime();
  runtime.__expoWidgetLayout = runInContext(`(${layoutSource})`, runtime);
  return runtime.__expoWidgetRender(props, environment);
}
