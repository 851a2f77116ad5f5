import { execa } from 'execa';

/** Runs the Expo CLI without network access. `environment` extends the current one. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await execa('expo', args, {
    cwd: projectDirectory,
    preferLocal: true,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production', ...environment },
  });
}
