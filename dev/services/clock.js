const STORAGE_KEY = 'tercet.clockOffsetMs';

function readOffsetMs() {
    return Number(localStorage.getItem(STORAGE_KEY));
}

export function getTime() {
    return Date.now() + readOffsetMs();
}

export function advanceClock(durationMs) {
    localStorage.setItem(STORAGE_KEY, String(readOffsetMs() + durationMs));
}

export function resetClock() {
    localStorage.removeItem(STORAGE_KEY);
}
