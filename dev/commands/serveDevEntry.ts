import { runExpo } from '../../scripts/runExpo';

/** Runs Metro for the entry in `entryDirectory`, and passes this command's arguments on to Expo. */
export function serveDevEntry(entryDirectory: string, targetFlag: '--web' | '--dev-client'): void {
  process.exitCode = runExpo(['start', entryDirectory, targetFlag, ...process.argv.slice(2)], {
    // Lazy chunks cannot resolve modules above the entry's directory.
    EXPO_NO_METRO_LAZY: '1',
    // A dev entry needs neither an Expo account nor Expo's servers.
    EXPO_OFFLINE: '1',
  });
}
