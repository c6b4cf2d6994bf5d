const assert = require('node:assert/strict');
const { before, describe, test } = require('node:test');

const { readLibraryXmlFiles } = require('./android_libraries');
const { runAutolinking } = require('./expo_cli');
const { generateNativeProjects, readAppManifest, readProjectFile } = require('./native_projects');

const INTERNET_PERMISSION = 'android.permission.INTERNET';

const ALLOWED_PERMISSIONS = new Set([
    // expo-screen-capture throws at launch without it on Android 14 and later.
    'android.permission.DETECT_SCREEN_CAPTURE',
    // App lock. USE_FINGERPRINT serves Android 8 and earlier.
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    // Haptics.
    'android.permission.VIBRATE',
]);

function listPermissions(manifest) {
    return ['uses-permission', 'uses-permission-sdk-23']
        .flatMap((tagName) => manifest[tagName] ?? [])
        .map(({ $: attributes }) => ({
            name: attributes['android:name'],
            mergeRule: attributes['tools:node'],
        }));
}

function getMergeRule(manifest, permissionName) {
    return listPermissions(manifest).find(({ name }) => name === permissionName)?.mergeRule;
}

async function readBackupRules(attributeName) {
    const manifest = await readAppManifest('main');
    const resourcePath = manifest.application[0].$[attributeName].replace('@', 'res/');
    const [rules] = await readLibraryXmlFiles(`${resourcePath}.xml`);
    return rules;
}

// Android copies only the included domains. The database and the backups are in domain `file`.
function listIncludedDomains(ruleSection) {
    return ruleSection.include.map((rule) => rule.$.domain);
}

describe('native projects', () => {
    before(generateNativeProjects);

    describe('android', () => {
        test('the release manifest removes INTERNET', async () => {
            const manifest = await readAppManifest('main');

            assert.equal(getMergeRule(manifest, INTERNET_PERMISSION), 'remove');
        });

        for (const buildType of ['debug', 'debugOptimized']) {
            test(`the ${buildType} manifest restores INTERNET`, async () => {
                const manifest = await readAppManifest(buildType);

                assert.equal(getMergeRule(manifest, INTERNET_PERMISSION), 'replace');
            });
        }

        test('the app and its linked libraries keep exactly the allowed permissions', async () => {
            const appManifest = await readAppManifest('main');
            const libraryFiles = await readLibraryXmlFiles('AndroidManifest.xml');

            const keptNames = [appManifest, ...libraryFiles.map((file) => file.manifest)]
                .flatMap(listPermissions)
                .map((permission) => permission.name)
                .filter((name) => getMergeRule(appManifest, name) !== 'remove');

            assert.deepEqual(new Set(keptNames), ALLOWED_PERMISSIONS);
        });

        test('backup is off', async () => {
            const manifest = await readAppManifest('main');

            assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
        });

        test('the rules for Android 11 and earlier include no app files', async () => {
            const rules = await readBackupRules('android:fullBackupContent');

            assert.deepEqual(listIncludedDomains(rules['full-backup-content']), ['sharedpref']);
        });

        for (const sectionName of ['cloud-backup', 'device-transfer']) {
            test(`the ${sectionName} rules include no app files`, async () => {
                const rules = await readBackupRules('android:dataExtractionRules');

                const [section] = rules['data-extraction-rules'][sectionName];

                assert.deepEqual(listIncludedDomains(section), ['sharedpref']);
            });
        }

        test('SQLCipher is on', () => {
            const properties = readProjectFile('android/gradle.properties');

            assert.match(properties, /^expo\.sqlite\.useSQLCipher=true$/m);
        });
    });

    describe('ios', () => {
        test('Face ID is the only permission', () => {
            const infoPlist = readProjectFile('ios/Tercet/Info.plist');

            assert.deepEqual(infoPlist.match(/\w+UsageDescription/g), ['NSFaceIDUsageDescription']);
        });

        test('the app has no entitlements', () => {
            const entitlements = readProjectFile('ios/Tercet/Tercet.entitlements');

            assert.doesNotMatch(entitlements, /<key>/);
        });

        for (const subscriber of ['BackupExclusionSubscriber', 'ExpoQuickActionsAppDelegate']) {
            test(`${subscriber} is autolinked`, () => {
                const { modules } = runAutolinking('resolve', 'apple');

                const subscribers = modules.flatMap((entry) => entry.appDelegateSubscribers);

                assert.ok(subscribers.includes(subscriber));
            });
        }

        test('SQLCipher is on', () => {
            const properties = JSON.parse(readProjectFile('ios/Podfile.properties.json'));

            assert.equal(properties['expo.sqlite.useSQLCipher'], 'true');
        });
    });
});
