const path = require('node:path');

const browserTestConfig = require('../../playwright.config');

const rootDirectory = path.join(__dirname, '../..');

module.exports = {
    ...browserTestConfig,
    testDir: __dirname,
    outputDir: path.resolve(rootDirectory, browserTestConfig.outputDir),
    webServer: { ...browserTestConfig.webServer, cwd: rootDirectory },
};
