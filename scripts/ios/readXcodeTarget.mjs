import configPlugins from 'expo/config-plugins.js';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';

const { Target, XcodeUtils } = configPlugins.IOSConfig;

/**
 * Returns the Release settings and property lists of the target whose product type is
 * `com.apple.product-type.<productType>`, or undefined if the project has no such target.
 */
export function readXcodeTarget(prebuildRoot, productType) {
  const project = XcodeUtils.getPbxproj(prebuildRoot);
  const target = Target.getNativeTargets(project)
    .map(([, nativeTarget]) => nativeTarget)
    .find((candidate) => Target.isTargetOfType(candidate, `com.apple.product-type.${productType}`));
  if (!target) return undefined;

  const [, { buildSettings }] = XcodeUtils.getBuildConfigurationForListIdAndName(project, {
    configurationListId: target.buildConfigurationList,
    buildConfiguration: 'Release',
  });
  const getSetting = (name) => XcodeUtils.unquote(buildSettings[name]);
  const iosDirectory = path.join(prebuildRoot, 'ios');
  const infoPlistPath = path.join(iosDirectory, getSetting('INFOPLIST_FILE'));

  return {
    bundleId: getSetting('PRODUCT_BUNDLE_IDENTIFIER'),
    directory: path.dirname(infoPlistPath),
    entitlements: readPlist(path.join(iosDirectory, getSetting('CODE_SIGN_ENTITLEMENTS'))),
    infoPlist: readPlist(infoPlistPath),
    privacyManifest: readPlist(path.join(path.dirname(infoPlistPath), 'PrivacyInfo.xcprivacy')),
  };
}

/** A missing file reads as an empty dictionary, so that the checks report its missing keys. */
function readPlist(filePath) {
  return existsSync(filePath) ? plist.parse(readFileSync(filePath, 'utf8')) : {};
}
