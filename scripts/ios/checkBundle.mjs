import { readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpoTool } from './runExpoTool.mjs';

/** Source map paths start with a slash and are relative to the project root. */
const ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(benchmarks|dev|e2e|test)\//;

/** React Native ships the Hermes compiler for Linux only as an x64 binary. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

/** Exports the production bundle and reports the development files in its source map. */
export function checkBundle(projectRoot) {
  const outputDirectory = path.join(projectRoot, 'build/ios/export');
  const readJson = (filePath) =>
    JSON.parse(readFileSync(path.join(outputDirectory, filePath), 'utf8'));

  runExpoTool(projectRoot, 'expo', [
    'export',
    '--platform',
    'ios',
    '--output-dir',
    outputDirectory,
    '--source-maps',
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  const { sources } = readJson(`${readJson('metadata.json').fileMetadata.ios.bundle}.map`);

  if (!sources.includes(ENTRY_SOURCE)) return [`The source map does not list ${ENTRY_SOURCE}`];
  return sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `The production bundle contains ${source}`);
}
