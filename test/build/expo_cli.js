const { execFileSync } = require('node:child_process');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..', '..');
const BUILD_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'build');

function runScript(scriptName, commandArguments) {
    return execFileSync(process.execPath, [require.resolve(scriptName), ...commandArguments], {
        cwd: REPOSITORY_DIRECTORY,
        env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}

function runExpo(commandArguments) {
    runScript('expo/bin/cli', commandArguments);
}

function runAutolinking(command, platform) {
    const output = runScript('expo/bin/autolinking', [command, '--platform', platform, '--json']);
    return JSON.parse(output);
}

module.exports = { BUILD_DIRECTORY, REPOSITORY_DIRECTORY, runAutolinking, runExpo };
