const assert = require('node:assert/strict');
const { before, describe, test } = require('node:test');

const { exportBundle } = require('./export_bundle');

const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

const formatSize = (byteCount) => `${(byteCount / 1_000_000).toFixed(2)} MB`;

for (const platform of ['android', 'ios']) {
    describe(`${platform} bundle`, () => {
        let bundle;

        before(() => {
            bundle = exportBundle(platform);
        });

        test('is Hermes bytecode', (context) => {
            context.diagnostic(`${platform} bytecode: ${formatSize(bundle.bytecode.length)}`);
            context.diagnostic(
                `${platform} assets: ${formatSize(bundle.assetByteCount)}, ${bundle.assetCount} files`,
            );

            assert.equal(bundle.bytecode.readBigUInt64LE(0), HERMES_MAGIC_NUMBER);
        });

        test('contains the device services', () => {
            assert.ok(bundle.sourcePaths.includes('/device/create_device_services.js'));
        });

        test('contains only the icon font and two weights of two text fonts', () => {
            assert.equal(bundle.fontCount, 5);
        });

        test('omits the Paper index, which imports every Paper component', () => {
            const unexpectedPaths = bundle.sourcePaths.filter((sourcePath) =>
                sourcePath.endsWith('/react-native-paper/lib/module/index.js'),
            );

            assert.deepEqual(unexpectedPaths, []);
        });

        test('contains no code from dev/, test/ or bench/', () => {
            const unexpectedPaths = bundle.sourcePaths.filter((sourcePath) =>
                /^\/(dev|test|bench)\//.test(sourcePath),
            );

            assert.deepEqual(unexpectedPaths, []);
        });

        test('contains no library of the preview or the tests', () => {
            const unexpectedPaths = bundle.sourcePaths.filter((sourcePath) =>
                /node_modules\/(@evolu|@signalapp|react-native-web)\//.test(sourcePath),
            );

            assert.deepEqual(unexpectedPaths, []);
        });
    });
}
