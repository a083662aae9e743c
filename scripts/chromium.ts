import { existsSync } from 'node:fs';
import path from 'node:path';
import { environment } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Launch options for the Chromium named by `CHROMIUM_PATH`, or else found on `PATH`. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const candidates = (environment.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)));
  const executablePath = environment.CHROMIUM_PATH ?? candidates.find((file) => existsSync(file));
  if (!executablePath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  // Skia needs WebGL, which a machine without a GPU has only in software.
  return { executablePath, args: ['--enable-unsafe-swiftshader'] };
}
