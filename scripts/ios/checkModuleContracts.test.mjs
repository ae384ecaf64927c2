import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkModuleContracts } from './checkModuleContracts.mjs';
import { createTestProject } from './createTestProject.mjs';

const CONTRACT_MEMBERS = `
  isOn(): boolean;
  writeLevel(level: number): Promise<void>;
  addListener(eventName: 'onChange' | 'onError', listener: () => void): void;`;

const SWIFT_SOURCE = `
public class LampModule: Module {
  public func definition() -> ModuleDefinition {
    Name("Lamp")
    Events("onChange", "onError")
    Function("isOn") { lamps.contains { lamp in lamp.isOn } }
    AsyncFunction("writeLevel") { (level: Int, promise: Promise) in write { error in } }.runOnQueue(.main)
  }
}`;

const WRITE_LEVEL_ERROR =
  'modules/lamp: Swift does not declare AsyncFunction("writeLevel") with argumentCount=1';

function checkModule(context, swiftSource, contractMembers = CONTRACT_MEMBERS) {
  return checkModuleContracts(createTestProject(context, { swiftSource, contractMembers }));
}

test('accepts a module that implements its contract', (context) => {
  assert.deepEqual(checkModule(context, SWIFT_SOURCE), []);
});

test('reports a function that is commented out', (context) => {
  const swiftSource = SWIFT_SOURCE.replace('AsyncFunction', '// AsyncFunction');
  assert.deepEqual(checkModule(context, swiftSource), [WRITE_LEVEL_ERROR]);
});

test('reports a different argument count', (context) => {
  const swiftSource = SWIFT_SOURCE.replace('level: Int, ', '');
  assert.deepEqual(checkModule(context, swiftSource), [WRITE_LEVEL_ERROR]);
});

test('reports a synchronous function whose contract returns a promise', (context) => {
  const swiftSource = SWIFT_SOURCE.replace('AsyncFunction', 'Function');
  assert.deepEqual(checkModule(context, swiftSource), [WRITE_LEVEL_ERROR]);
});

test('reports a missing event', (context) => {
  assert.deepEqual(checkModule(context, SWIFT_SOURCE.replace(', "onError"', '')), [
    'modules/lamp: Swift does not declare Events("onError")',
  ]);
});

test('reports a different module name', (context) => {
  assert.deepEqual(checkModule(context, SWIFT_SOURCE.replace('"Lamp"', '"Light"')), [
    'modules/lamp: Swift does not declare Name("Lamp")',
  ]);
});

test('throws for a contract without members', (context) => {
  assert.throws(() => checkModule(context, SWIFT_SOURCE, ''), /resolvable type argument/);
});
