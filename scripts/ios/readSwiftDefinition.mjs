import { parseSwiftFile } from './parseSwiftFile.mjs';

/** Returns `{ name, events, functions }` of the Expo module definition in swiftPaths. */
export function readSwiftDefinition(projectRoot, swiftPaths) {
  const calls = swiftPaths.flatMap((swiftPath) =>
    parseSwiftFile(projectRoot, swiftPath).findAll({ rule: { kind: 'call_expression' } }),
  );
  const findCalls = (...names) => calls.filter((call) => names.includes(getCalleeName(call)));

  return {
    name: findCalls('Name').flatMap(listStringArguments)[0],
    events: findCalls('Events').flatMap(listStringArguments),
    functions: findCalls('Function', 'AsyncFunction').map((call) => ({
      name: listStringArguments(call)[0],
      argumentCount: countClosureArguments(call),
      isAsync: getCalleeName(call) === 'AsyncFunction',
    })),
  };
}

function getCalleeName(call) {
  return call.child(0).text();
}

function listStringArguments(call) {
  return call
    .find({ rule: { kind: 'value_arguments' } })
    .findAll({ rule: { kind: 'line_str_text' } })
    .map((node) => node.text());
}

/** Counts the parameters that JavaScript passes; Expo supplies the `Promise` parameter itself. */
function countClosureArguments(call) {
  const signature = call.find({ rule: { kind: 'lambda_literal' } })?.field('type');
  const parameters = signature?.findAll({ rule: { kind: 'lambda_parameter' } }) ?? [];
  return parameters.filter((parameter) => !/:\s*Promise$/.test(parameter.text())).length;
}
