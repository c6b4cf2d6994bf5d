const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

/**
 * `android.blockedPermissions` removes INTERNET from every build type. This plugin declares it
 * again in the debug manifests, because those builds load their bundle from Metro.
 */
function withDebugInternet(config) {
    return withDangerousMod(config, ['android', updateDebugManifests]);
}

async function updateDebugManifests(config) {
    const sourceDirectory = path.join(config.modRequest.platformProjectRoot, 'app', 'src');
    for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
    }
    return config;
}

async function addInternetPermission(manifestPath) {
    const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    AndroidConfig.Permissions.removePermissions(androidManifest, [INTERNET_PERMISSION]);
    // `replace` overrides the main manifest's element, including its `tools:node="remove"`.
    androidManifest.manifest['uses-permission'].push({
        $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' },
    });
    await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, androidManifest);
}

module.exports = withDebugInternet;
