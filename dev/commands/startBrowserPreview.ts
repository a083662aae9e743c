import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { serveDevEntry } from './serveDevEntry';

const ENTRY_DIRECTORY = 'dev/browser';
const WASM_FILES = ['canvaskit-wasm/bin/full/canvaskit.wasm', 'sql.js/dist/sql-wasm.wasm'];

const publicDirectory = path.join(ENTRY_DIRECTORY, 'public');
mkdirSync(publicDirectory, { recursive: true });
for (const wasmFile of WASM_FILES) {
  copyFileSync(require.resolve(wasmFile), path.join(publicDirectory, path.basename(wasmFile)));
}

serveDevEntry(ENTRY_DIRECTORY, '--web');
