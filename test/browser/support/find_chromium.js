const fs = require('node:fs');
const path = require('node:path');

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the first Chromium executable on `PATH`. */
function findChromium() {
    const directories = process.env.PATH.split(path.delimiter);
    const candidatePaths = EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
    );
    const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(fs.existsSync);
    if (!executablePath) {
        throw new Error(
            `Chromium is not on PATH and CHROMIUM_PATH is unset: names=${EXECUTABLE_NAMES}`,
        );
    }
    return executablePath;
}

module.exports = { findChromium };
