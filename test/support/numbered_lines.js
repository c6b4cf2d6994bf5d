/** "Line 0", "Line 1" and so on, as `LineOutline`s. */
export function createNumberedLines(count) {
    return Array.from({ length: count }, (_, index) => `Line ${index}`);
}
