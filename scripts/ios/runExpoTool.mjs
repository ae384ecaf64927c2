import { execFileSync } from 'node:child_process';
import path from 'node:path';

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' };

/** Runs node_modules/.bin/<toolName> offline and returns its standard output. Throws on failure. */
export function runExpoTool(projectRoot, toolName, toolArguments) {
  return execFileSync(path.join(projectRoot, 'node_modules/.bin', toolName), toolArguments, {
    cwd: projectRoot,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
