/**
 * react-native-web derives `AppState` from the document's visibility.
 * @param {'active'|'background'} appState
 */
export function setAppState(appState) {
    const previousVisibility = document.visibilityState;
    if (appState === 'background') {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
    } else {
        delete document.visibilityState;
    }
    if (document.visibilityState !== previousVisibility) {
        document.dispatchEvent(new Event('visibilitychange'));
    }
}
