import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './runExpoTool.mjs';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/**
 * Runs `expo prebuild` on a copy of its inputs and returns the copy's root. In projectRoot itself,
 * prebuild would edit package.json and overwrite the developer's ios/ directory.
 */
export function generateXcodeProject(projectRoot) {
  const prebuildRoot = path.join(projectRoot, 'build/ios/prebuild');
  rmSync(prebuildRoot, { recursive: true, force: true });
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(projectRoot, input), path.join(prebuildRoot, input), { recursive: true });
  }
  runExpoTool(projectRoot, 'expo', ['prebuild', prebuildRoot, '--platform', 'ios', '--no-install']);
  return prebuildRoot;
}
