import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/**
 * Returns the root of a temporary project with one module, modules/lamp, whose TypeScript type has
 * contractMembers. The project is deleted when the test of testContext ends.
 */
export function createTestProject(testContext, { swiftSource, contractMembers = '' }) {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'lampcast-'));
  testContext.after(() => rmSync(projectRoot, { recursive: true }));

  mkdirSync(path.join(projectRoot, 'modules/lamp/ios'), { recursive: true });
  writeFileSync(path.join(projectRoot, 'tsconfig.json'), '{"compilerOptions":{"lib":["es5"]}}');
  writeFileSync(path.join(projectRoot, 'modules/lamp/ios/Lamp.swift'), swiftSource);
  writeFileSync(
    path.join(projectRoot, 'modules/lamp/index.ts'),
    `declare function requireNativeModule<Type>(name: string): Type;
    export const lampModule = requireNativeModule<{ ${contractMembers} }>('Lamp');`,
  );
  return projectRoot;
}
