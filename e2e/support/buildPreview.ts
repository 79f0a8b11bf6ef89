import { execFileSync } from 'node:child_process';

/** Builds the preview once for the whole run. `REUSE_PREVIEW=1` keeps the last build. */
export default function buildPreview(): void {
  if (process.env.REUSE_PREVIEW) return;
  execFileSync('npm', ['run', 'build:preview'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
