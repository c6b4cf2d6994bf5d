export function createBrowserClipboard() {
    return { writeText: (text) => navigator.clipboard.writeText(text) };
}
