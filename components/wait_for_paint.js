/** Resolves after the next frame has been drawn. */
export function waitForPaint() {
    return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}
