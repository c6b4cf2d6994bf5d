const fs = require('node:fs');
const path = require('node:path');

const { BUILD_DIRECTORY, runExpo } = require('./expo_cli');

/** Exports the release bundle of `platform` to `build/export/<platform>`. */
function exportBundle(platform) {
    const outputDirectory = path.join(BUILD_DIRECTORY, 'export', platform);
    runExpo(['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory]);

    const readOutput = (relativePath) => fs.readFileSync(path.join(outputDirectory, relativePath));
    const { bundle, assets } = JSON.parse(readOutput('metadata.json')).fileMetadata[platform];
    return {
        bytecode: readOutput(bundle),
        sourcePaths: JSON.parse(readOutput(`${bundle}.map`)).sources,
        assetCount: assets.length,
        fontCount: assets.filter((asset) => asset.ext === 'ttf').length,
        assetByteCount: assets.reduce((sum, asset) => sum + readOutput(asset.path).length, 0),
    };
}

module.exports = { exportBundle };
