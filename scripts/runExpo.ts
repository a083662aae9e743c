import { spawnSync } from 'node:child_process';

/** Runs the Expo CLI with inherited standard streams, and returns its exit code. */
export function runExpo(
  expoArguments: readonly string[],
  environmentOverrides: Readonly<Record<string, string>> = {},
): number {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...expoArguments],
    { stdio: 'inherit', env: { ...process.env, EXPO_NO_TELEMETRY: '1', ...environmentOverrides } },
  );
  return status ?? 1;
}
