import { difference } from 'es-toolkit';

import { listLocalModules } from './listLocalModules.mjs';
import { readSwiftDefinition } from './readSwiftDefinition.mjs';
import { readTypeScriptContract } from './readTypeScriptContract.mjs';

/** Reports each name, event and function that a module's TypeScript declares and its Swift lacks. */
export function checkModuleContracts(projectRoot) {
  return listLocalModules(projectRoot).flatMap(({ directory, swiftPaths }) => {
    const expected = formatDeclarations(readTypeScriptContract(projectRoot, directory));
    const actual = formatDeclarations(readSwiftDefinition(projectRoot, swiftPaths));
    return difference(expected, actual).map(
      (declaration) => `${directory}: Swift does not declare ${declaration}`,
    );
  });
}

function formatDeclarations(definition) {
  return [
    `Name("${definition.name}")`,
    ...definition.events.map((eventName) => `Events("${eventName}")`),
    ...definition.functions.map(
      ({ name, argumentCount, isAsync }) =>
        `${isAsync ? 'AsyncFunction' : 'Function'}("${name}") with argumentCount=${argumentCount}`,
    ),
  ];
}
