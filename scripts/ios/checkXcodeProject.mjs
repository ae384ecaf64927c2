import { difference, isEqual, union } from 'es-toolkit';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { generateXcodeProject } from './generateXcodeProject.mjs';
import { readXcodeTarget } from './readXcodeTarget.mjs';

const WIDGET_NAME = 'UpcomingChanges';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSHomeKitUsageDescription',
  // expo-dev-client adds this key, with a build phase that removes it from Release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const REQUIRED_REASON_CATEGORIES = [
  'NSPrivacyAccessedAPICategoryDiskSpace',
  'NSPrivacyAccessedAPICategoryFileTimestamp',
  'NSPrivacyAccessedAPICategorySystemBootTime',
  'NSPrivacyAccessedAPICategoryUserDefaults',
];

/** Generates the Xcode project and reports wrong targets, entitlements and privacy declarations. */
export function checkXcodeProject(projectRoot) {
  const prebuildRoot = generateXcodeProject(projectRoot);
  const app = readXcodeTarget(prebuildRoot, 'application');
  const widget = readXcodeTarget(prebuildRoot, 'app-extension');
  return [
    ...checkAppEntitlements(app),
    ...checkWidgetTarget(widget, app.bundleId),
    ...checkUsageDescriptions(app.infoPlist),
    ...checkPrivacyManifest(app.privacyManifest),
  ];
}

function checkAppEntitlements({ bundleId, entitlements }) {
  return compareDictionaries('App entitlement', entitlements, {
    'com.apple.developer.homekit': true,
    'com.apple.developer.icloud-container-identifiers': [`iCloud.${bundleId}`],
    'com.apple.developer.icloud-services': ['CloudDocuments'],
    'com.apple.developer.ubiquity-container-identifiers': [`iCloud.${bundleId}`],
    'com.apple.developer.ubiquity-kvstore-identifier': `$(TeamIdentifierPrefix)${bundleId}`,
    'com.apple.security.application-groups': [`group.${bundleId}`],
  });
}

function checkWidgetTarget(widget, appBundleId) {
  if (!widget) return ['The project has no widget target'];

  const errors = compareDictionaries('Widget entitlement', widget.entitlements, {
    'com.apple.security.application-groups': [`group.${appBundleId}`],
  });
  if (!widget.bundleId.startsWith(`${appBundleId}.`)) {
    errors.push(`Widget bundle id ${widget.bundleId} lacks the prefix ${appBundleId}`);
  }
  if (!existsSync(path.join(widget.directory, `${WIDGET_NAME}.swift`))) {
    errors.push(`The widget target has no widget named ${WIDGET_NAME}`);
  }
  return errors;
}

function checkUsageDescriptions(infoPlist) {
  const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  return [
    ...USAGE_DESCRIPTION_KEYS.filter((key) => !infoPlist[key]).map((key) => `Missing ${key}`),
    ...difference(keys, USAGE_DESCRIPTION_KEYS).map((key) => `Unexpected ${key}`),
  ];
}

function checkPrivacyManifest({ NSPrivacyAccessedAPITypes: apiTypes = [], ...dataDeclarations }) {
  const declaredCategories = apiTypes
    .filter((apiType) => apiType.NSPrivacyAccessedAPITypeReasons.length > 0)
    .map((apiType) => apiType.NSPrivacyAccessedAPIType);
  return [
    ...compareDictionaries('Privacy manifest key', dataDeclarations, {
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    }),
    ...difference(REQUIRED_REASON_CATEGORIES, declaredCategories).map(
      (category) => `Privacy manifest has no reason for ${category}`,
    ),
  ];
}

/** Returns a message for each key that is missing from, extra in or different in actual. */
function compareDictionaries(label, actual, expected) {
  const formatValue = (value) => JSON.stringify(value) ?? 'no value';
  return union(Object.keys(expected), Object.keys(actual))
    .filter((key) => !isEqual(actual[key], expected[key]))
    .map(
      (key) =>
        `${label} ${key}: expected ${formatValue(expected[key])}, found ${formatValue(actual[key])}`,
    );
}
