const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * The main manifest blocks INTERNET. A debug build needs it to reach Metro, and a build type's
 * manifest takes priority over the main one.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app', 'src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        const manifestPath = path.join(sourceDirectory, buildType, 'AndroidManifest.xml');
        const manifest = await Manifest.readAndroidManifestAsync(manifestPath);
        Permissions.ensurePermission(manifest, 'android.permission.INTERNET');
        await Manifest.writeAndroidManifestAsync(manifestPath, manifest);
      }
      return modConfig;
    },
  ]);
};
