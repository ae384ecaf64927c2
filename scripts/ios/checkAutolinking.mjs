import { difference } from 'es-toolkit';
import path from 'node:path';

import { listLocalModules } from './listLocalModules.mjs';
import { parseSwiftFile } from './parseSwiftFile.mjs';
import { runExpoTool } from './runExpoTool.mjs';

/** Reports local modules that Expo does not link, and registered classes that Swift lacks. */
export function checkAutolinking(projectRoot) {
  const { modules: linkedModules } = JSON.parse(
    runExpoTool(projectRoot, 'expo-modules-autolinking', ['resolve', '--platform=apple', '--json']),
  );

  return listLocalModules(projectRoot).flatMap(({ directory, swiftPaths }) => {
    const podspecDirectory = path.join(projectRoot, directory, 'ios');
    const registeredClasses = linkedModules
      .filter(({ pods }) => pods.some((pod) => pod.podspecDir === podspecDirectory))
      .flatMap(({ modules }) => modules.map((module) => module.class));
    if (registeredClasses.length === 0) return [`${directory} is not autolinked`];

    const declaredClasses = swiftPaths
      .map((swiftPath) => parseSwiftFile(projectRoot, swiftPath))
      .flatMap((root) => root.findAll({ rule: { kind: 'class_declaration' } }))
      .map((declaration) => declaration.field('name').text());
    return difference(registeredClasses, declaredClasses).map(
      (className) => `${directory}: Swift does not declare the registered class ${className}`,
    );
  });
}
