import path from 'node:path';
import ts from 'typescript';

/**
 * Returns `{ name, events, functions }` for the `requireNativeModule<Type>(name)` call in
 * <moduleDirectory>/index.ts. The events are the names that `Type['addListener']` accepts.
 */
export function readTypeScriptContract(projectRoot, moduleDirectory) {
  const indexPath = path.join(projectRoot, moduleDirectory, 'index.ts');
  const program = ts.createProgram([indexPath], { ...readCompilerOptions(projectRoot), types: [] });
  const checker = program.getTypeChecker();

  const sourceFile = program.getSourceFile(indexPath);
  const call = sourceFile && findRequireCall(sourceFile);
  const members = call ? checker.getTypeAtLocation(call).getProperties() : [];
  if (members.length === 0) {
    throw new Error(`${indexPath} must call requireNativeModule with a resolvable type argument`);
  }

  const signatures = members.flatMap((member) =>
    checker
      .getTypeOfSymbol(member)
      .getCallSignatures()
      .map((signature) => ({ name: member.name, signature })),
  );

  return {
    name: call.arguments[0].text,
    events: signatures
      .filter(({ name }) => name === 'addListener')
      .map(({ signature }) => checker.getTypeOfSymbol(signature.parameters[0]))
      .flatMap((type) => listLiteralValues(type.getConstraint() ?? type)),
    functions: signatures
      .filter(({ name }) => name !== 'addListener')
      .map(({ name, signature }) => ({
        name,
        argumentCount: signature.parameters.length,
        isAsync: signature.getReturnType().getSymbol()?.name === 'Promise',
      })),
  };
}

function readCompilerOptions(projectRoot) {
  const { config } = ts.readConfigFile(path.join(projectRoot, 'tsconfig.json'), ts.sys.readFile);
  return ts.parseJsonConfigFileContent(config, ts.sys, projectRoot).options;
}

function findRequireCall(node) {
  if (ts.isCallExpression(node) && node.expression.getText() === 'requireNativeModule') return node;
  return ts.forEachChild(node, findRequireCall);
}

function listLiteralValues(type) {
  return type.isUnion() ? type.types.map(({ value }) => value) : [type.value];
}
