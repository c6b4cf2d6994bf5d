const fs = require('node:fs');
const path = require('node:path');

const { XML } = require('expo/config-plugins');

const { runAutolinking } = require('./expo_cli');

function listLibraryDirectories() {
    const expoProjects = runAutolinking('resolve', 'android').modules.flatMap(
        (expoModule) => expoModule.projects,
    );
    const { dependencies, reactNativePath } = runAutolinking('react-native-config', 'android');
    return [
        path.join(reactNativePath, 'ReactAndroid'),
        ...expoProjects.map((project) => project.sourceDir),
        ...Object.values(dependencies).map((library) => library.platforms.android.sourceDir),
    ];
}

/** Parses `src/main/<relativePath>` of each linked Android library that has that file. */
function readLibraryXmlFiles(relativePath) {
    const filePaths = listLibraryDirectories()
        .map((directory) => path.join(directory, 'src', 'main', relativePath))
        .filter((filePath) => fs.existsSync(filePath));
    return Promise.all(filePaths.map((filePath) => XML.readXMLAsync({ path: filePath })));
}

module.exports = { readLibraryXmlFiles };
