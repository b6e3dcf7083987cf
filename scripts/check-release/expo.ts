import { execFileSync } from 'node:child_process';

/** Runs one of Expo's own commands, offline, and returns what it printed. */
export function runExpo(command: 'cli' | 'autolinking', args: string[], cwd = '.'): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${command}`), ...args], {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: 'pipe',
  });
}
