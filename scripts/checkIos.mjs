/** Checks the parts of the iOS build that need no Xcode. Writes only to build/ios/. */
import { fileURLToPath } from 'node:url';

import { checkAutolinking } from './ios/checkAutolinking.mjs';
import { checkBundle } from './ios/checkBundle.mjs';
import { checkModuleContracts } from './ios/checkModuleContracts.mjs';
import { checkSwiftSyntax } from './ios/checkSwiftSyntax.mjs';
import { checkXcodeProject } from './ios/checkXcodeProject.mjs';

/** Each check takes the project root and returns its error messages. */
const CHECKS = {
  'Swift syntax': checkSwiftSyntax,
  'Native module contracts': checkModuleContracts,
  Autolinking: checkAutolinking,
  'Xcode project': checkXcodeProject,
  'Production bundle': checkBundle,
};

const projectRoot = fileURLToPath(new URL('..', import.meta.url));

for (const [name, runCheck] of Object.entries(CHECKS)) {
  const errors = runCheck(projectRoot);
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
  for (const error of errors) console.log(`  ${error}`);
  if (errors.length > 0) process.exitCode = 1;
}
