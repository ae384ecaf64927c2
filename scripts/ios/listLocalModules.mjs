import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns each modules/<name> directory with its Swift files, as paths relative to projectRoot. */
export function listLocalModules(projectRoot) {
  return readdirSync(path.join(projectRoot, 'modules'), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => {
      const directory = path.join('modules', entry.name);
      const swiftPaths = readdirSync(path.join(projectRoot, directory), { recursive: true })
        .filter((filePath) => filePath.endsWith('.swift'))
        .map((filePath) => path.join(directory, filePath));
      return { directory, swiftPaths };
    });
}
