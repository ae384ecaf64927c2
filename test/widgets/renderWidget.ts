import { once } from 'es-toolkit';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { UpcomingChangesWidget } from '@/services/widgets/UpcomingChangesWidget';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

const DEFAULT_ENVIRONMENT = {
  colorScheme: 'light',
  widgetRenderingMode: 'fullColor',
  widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
};

export function readProjectFile(filePath) {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Runs the script of the Xcode build phase. The rename keeps a partial file out of the cache. */
function buildRuntime(bundlePath) {
  const temporaryPath = `${bundlePath}.${process.pid}`;
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules/expo-widgets/scripts/build-bundle.mjs');
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  execFileSync(process.execPath, [scriptPath, PROJECT_ROOT, '--bundle-output', temporaryPath], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  renameSync(temporaryPath, bundlePath);
}

/** Loads the layout into the JavaScript runtime of the widget extension. */
const loadRuntime = once(() => {
  const lockfileHash = createHash('sha1')
    .update(readProjectFile('package-lock.json'))
    .digest('hex');
  const bundlePath = path.join(PROJECT_ROOT, `build/widgets/${lockfileHash}.bundle`);
  if (!existsSync(bundlePath)) buildRuntime(bundlePath);
  const context = createContext({});
  runInContext(readProjectFile(bundlePath), context);
  context.__expoWidgetLayout = runInContext(`(${UpcomingChangesWidget})`, context);
  return context;
});

/** Returns the view tree that the widget extension passes to SwiftUI. */
export function renderWidget(props, widgetFamily, environment = {}) {
  return loadRuntime().__expoWidgetRender(props, {
    ...DEFAULT_ENVIRONMENT,
    widgetFamily,
    ...environment,
  });
}

/** Returns node and its descendants in document order. */
export function listNodes(node) {
  const children = [node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

export function listTexts(node) {
  return listNodes(node).flatMap(({ props }) => props.text ?? props.title ?? []);
}

export function listSymbols(node) {
  return listNodes(node).flatMap(({ props }) => props.systemName ?? props.systemImage ?? []);
}

export function listModifiers(node) {
  return listNodes(node).flatMap(({ props }) => props.modifiers ?? []);
}

export function findModifier(node, type) {
  return node.props.modifiers?.find(({ $type }) => $type === type);
}

export function findText(node, text) {
  return listNodes(node).find(({ props }) => props.text === text);
}
