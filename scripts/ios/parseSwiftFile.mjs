import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { readFileSync } from 'node:fs';
import path from 'node:path';

registerDynamicLanguage({ swift });

/** Returns the root node of the tree-sitter syntax tree of swiftPath. */
export function parseSwiftFile(projectRoot, swiftPath) {
  return parse('swift', readFileSync(path.join(projectRoot, swiftPath), 'utf8')).root();
}
