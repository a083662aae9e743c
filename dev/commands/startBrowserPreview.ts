import { spawnSync } from 'node:child_process';
import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

const ENTRY_DIRECTORY = 'dev/browser';
const WASM_FILES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'sql.js/dist/sql-wasm.wasm'];

const publicDirectory = path.join(ENTRY_DIRECTORY, 'public');
mkdirSync(publicDirectory, { recursive: true });
for (const wasmFile of WASM_FILES) {
  copyFileSync(require.resolve(wasmFile), path.join(publicDirectory, path.basename(wasmFile)));
}

const expoArguments = ['start', ENTRY_DIRECTORY, '--web', ...process.argv.slice(2)];
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...expoArguments],
  {
    stdio: 'inherit',
    // Lazy chunks cannot resolve modules above the entry's directory. The preview needs no network.
    env: { ...process.env, EXPO_NO_METRO_LAZY: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
process.exitCode = status ?? 1;
