import assert from 'node:assert/strict';
import { test } from 'node:test';

import { checkSwiftSyntax } from './checkSwiftSyntax.mjs';
import { createTestProject } from './createTestProject.mjs';

function checkSource(context, swiftSource) {
  return checkSwiftSyntax(createTestProject(context, { swiftSource }));
}

test('accepts valid Swift', (context) => {
  assert.deepEqual(checkSource(context, 'let level = max(1, 2)\n'), []);
});

test('reports the line of an unexpected token', (context) => {
  assert.deepEqual(checkSource(context, 'import Foundation\nlet level = max(1, 2))\n'), [
    'modules/lamp/ios/Lamp.swift:2: syntax error',
  ]);
});

test('reports a missing token', (context) => {
  assert.deepEqual(checkSource(context, 'func readLevel( {}\n'), [
    'modules/lamp/ios/Lamp.swift:1: syntax error',
  ]);
});
