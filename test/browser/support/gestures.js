import { setTimeout as sleep } from 'node:timers/promises';

const FRAME_MS = 16;
const SWIPE_DURATION_MS = 128;
const DRAG_DURATION_MS = 640;
const SCROLL_DURATION_MS = 240;
// A touch that is stationary for this long is released with zero velocity.
const STATIONARY_MS = 200;
const LONG_PRESS_MS = 800;

/**
 * Sends one touch through the DevTools protocol. Each event has an explicit timestamp, so that the
 * velocity does not depend on the machine's load.
 */
async function performTouch(page, { start, end = start, durationMs = 0, holdMs = 0 }) {
    const session = await page.context().newCDPSession(page);
    const startTime = Date.now();

    async function dispatchTouchEvent(type, touchPoints, elapsedMs) {
        await sleep(Math.max(0, startTime + elapsedMs - Date.now()));
        const timestamp = (startTime + elapsedMs) / 1000;
        await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    }

    await dispatchTouchEvent('touchStart', [start], 0);
    const stepCount = Math.ceil(durationMs / FRAME_MS);
    for (let step = 1; step <= stepCount; step++) {
        const progress = step / stepCount;
        const point = {
            x: start.x + (end.x - start.x) * progress,
            y: start.y + (end.y - start.y) * progress,
        };
        await dispatchTouchEvent('touchMove', [point], durationMs * progress);
    }
    await sleep(holdMs);
    await dispatchTouchEvent('touchEnd', [], durationMs + holdMs);
    await session.detach();
}

function createHorizontalPath(page, direction, widthFraction, y) {
    const { width, height } = page.viewportSize();
    const deltaX = width * widthFraction * (direction === 'left' ? -1 : 1);
    return {
        start: { x: (width - deltaX) / 2, y: y ?? height / 2 },
        end: { x: (width + deltaX) / 2, y: y ?? height / 2 },
    };
}

/** @param {'left'|'right'} direction The finger's direction: 'left' shows the next pad. */
export function swipeHorizontally(page, direction, { widthFraction = 0.6, y } = {}) {
    const path = createHorizontalPath(page, direction, widthFraction, y);
    return performTouch(page, { ...path, durationMs: SWIPE_DURATION_MS });
}

/** Like `swipeHorizontally`, but slow and released with zero velocity. */
export function dragHorizontally(page, direction, { widthFraction = 0.65, y } = {}) {
    const path = createHorizontalPath(page, direction, widthFraction, y);
    return performTouch(page, { ...path, durationMs: DRAG_DURATION_MS, holdMs: STATIONARY_MS });
}

/**
 * Scrolls without momentum, down for a positive `distance`. Each stroke covers at most half of the
 * viewport.
 */
export async function scrollVertically(page, distance) {
    const { width, height } = page.viewportSize();
    const strokeCount = Math.ceil(Math.abs(distance) / (height / 2));
    const strokeDistance = distance / strokeCount;
    for (let stroke = 0; stroke < strokeCount; stroke++) {
        await performTouch(page, {
            start: { x: width / 2, y: (height + strokeDistance) / 2 },
            end: { x: width / 2, y: (height - strokeDistance) / 2 },
            durationMs: SCROLL_DURATION_MS,
            holdMs: STATIONARY_MS,
        });
    }
}

export async function longPressElement(locator) {
    await locator.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await locator.boundingBox();
    const start = { x: x + width / 2, y: y + height / 2 };
    await performTouch(locator.page(), { start, holdMs: LONG_PRESS_MS });
}
