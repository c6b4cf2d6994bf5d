const fs = require('node:fs');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const { BUILD_DIRECTORY, REPOSITORY_DIRECTORY, runExpo } = require('./expo_cli');

const PROJECT_DIRECTORY = path.join(BUILD_DIRECTORY, 'prebuild');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

/** Runs prebuild on a copy of its inputs, because it rewrites `package.json`. */
function generateNativeProjects() {
    fs.rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
    for (const name of PREBUILD_INPUTS) {
        const sourcePath = path.join(REPOSITORY_DIRECTORY, name);
        fs.cpSync(sourcePath, path.join(PROJECT_DIRECTORY, name), { recursive: true });
    }
    runExpo(['prebuild', PROJECT_DIRECTORY, '--no-install']);
}

function readProjectFile(relativePath) {
    return fs.readFileSync(path.join(PROJECT_DIRECTORY, relativePath), 'utf8');
}

async function readAppManifest(sourceSet) {
    const xml = readProjectFile(`android/app/src/${sourceSet}/AndroidManifest.xml`);
    const { manifest } = await XML.parseXMLAsync(xml);
    return manifest;
}

module.exports = { generateNativeProjects, readAppManifest, readProjectFile };
