import { listLocalModules } from './listLocalModules.mjs';
import { parseSwiftFile } from './parseSwiftFile.mjs';

/** Reports syntax errors in modules/. The grammar checks no types and rejects `#if` blocks. */
export function checkSwiftSyntax(projectRoot) {
  return listLocalModules(projectRoot)
    .flatMap(({ swiftPaths }) => swiftPaths)
    .flatMap((swiftPath) =>
      findErrorNodes(parseSwiftFile(projectRoot, swiftPath)).map(
        (node) => `${swiftPath}:${node.range().start.line + 1}: syntax error`,
      ),
    );
}

/** tree-sitter wraps unexpected tokens in an ERROR node and inserts missing ones with no text. */
function findErrorNodes(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}
