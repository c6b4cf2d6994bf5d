/** Resolves once the app has hidden its splash screen. */
export async function waitUntilAppReady(page) {
    await page.waitForFunction(() => window.tercetDev?.isAppReady());
}

/** Calls a method of `window.tercetDev`, and waits for the app if the method relaunched it. */
export async function callControl(page, methodName, ...args) {
    const result = await page.evaluate((call) => window.tercetDev[call.methodName](...call.args), {
        methodName,
        args,
    });
    await waitUntilAppReady(page);
    return result;
}

/**
 * Opens the app, as a fresh install if `options` is omitted.
 * @param {{pads?: PadOutline[], settings?: object}} [options] See `dev/create_content.js`.
 */
export async function openApp(page, options) {
    await page.goto('/');
    await waitUntilAppReady(page);
    if (options) {
        await callControl(page, 'loadPads', options.pads ?? [], options.settings);
    }
}

/** Sends the app to the background, as a phone does before closing it, and reloads the page. */
export async function restartApp(page) {
    await callControl(page, 'setAppState', 'background');
    await callControl(page, 'waitUntilStorageIdle');
    await page.reload();
    await waitUntilAppReady(page);
}
