import { callControl } from '../../browser/support/app';
import { selectMenuItem, tapButton } from '../../browser/support/user_actions';

// Each function returns a step: a function that takes the page.

export function runSteps(...steps) {
    return async (page) => {
        for (const step of steps) await step(page);
    };
}

export function tapButtons(...names) {
    return runSteps(...names.map((name) => (page) => tapButton(page, name)));
}

export function openScreen(menuTitle, ...buttonNames) {
    return runSteps((page) => selectMenuItem(page, menuTitle), tapButtons(...buttonNames));
}

export function runControl(methodName, ...args) {
    return (page) => callControl(page, methodName, ...args);
}

/** Leaves every later storage call unanswered, which holds a loading or pending state. */
export function stallStorage() {
    return (page) =>
        page.evaluate(() => {
            Worker.prototype.postMessage = () => {};
        });
}

/** Makes a method of a browser class throw from now on. */
export function failMethod(className, methodName) {
    return (page) =>
        page.evaluate(
            (target) => {
                window[target.className].prototype[target.methodName] = () => {
                    throw new Error(`Injected failure: method=${target.methodName}`);
                };
            },
            { className, methodName },
        );
}
