import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { transformSync } from '@babel/core';

const BINARY_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_PATH = `node_modules/hermes-engine-cli/${BINARY_DIRECTORY}/hermes`;
const OUTPUT_OPTIONS = { encoding: 'utf8', maxBuffer: 64 * 1024 * 1024 } as const;

/** Bundles `entryPath`, compiles it as React Native does, and returns the JSON that it prints. */
export function runOnHermes<Result>(entryPath: string): Result {
  const bundle = execFileSync(
    'node_modules/.bin/esbuild',
    [entryPath, '--bundle', '--target=es2020'],
    OUTPUT_OPTIONS,
  );
  const compiled = transformSync(bundle, {
    configFile: false,
    compact: true,
    filename: 'bundle.js',
    presets: [
      [
        '@react-native/babel-preset',
        { enableBabelRuntime: false, unstable_transformProfile: 'default' },
      ],
    ],
  });
  const directory = mkdtempSync(join(tmpdir(), 'sauda-hermes-'));
  try {
    const scriptPath = join(directory, 'bundle.js');
    writeFileSync(scriptPath, compiled?.code ?? '');
    return JSON.parse(execFileSync(HERMES_PATH, ['-O', '-w', scriptPath], OUTPUT_OPTIONS));
  } finally {
    rmSync(directory, { recursive: true });
  }
}
