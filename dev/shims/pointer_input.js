// Removes the browser's pointer behaviour that a phone does not have.
const MAX_TAP_DURATION_MS = 250;
const MAX_TAP_DISTANCE = 12;

const frame = document.getElementById('root');
let touchStartTime = 0;
let pointerDownEvent = null;

function isTextInput(element) {
    return element.matches('input, textarea');
}

// A mouse drag in a text input selects text, so the pager's pan gesture must not see it start.
frame.addEventListener(
    'pointerdown',
    (event) => {
        if (event.pointerType === 'mouse' && isTextInput(event.target)) {
            event.stopPropagation();
        }
    },
    { capture: true },
);

// A browser also sends a click at the end of a mouse drag. A keyboard's click has a `detail` of 0.
frame.addEventListener('pointerdown', (event) => (pointerDownEvent = event), { capture: true });
frame.addEventListener(
    'click',
    (event) => {
        if (event.pointerType !== 'mouse' || event.detail === 0) return;
        const distance = Math.hypot(event.x - pointerDownEvent.x, event.y - pointerDownEvent.y);
        if (distance > MAX_TAP_DISTANCE) event.stopPropagation();
    },
    { capture: true },
);

// Pressing a button leaves the focus in the text input.
frame.addEventListener(
    'mousedown',
    (event) => {
        if (isTextInput(document.activeElement) && !isTextInput(event.target)) {
            event.preventDefault();
        }
    },
    { capture: true },
);

// A long press belongs to the app. Text inputs keep their menu for pasting.
frame.addEventListener('contextmenu', (event) => {
    if (!isTextInput(event.target)) {
        event.preventDefault();
    }
});

frame.addEventListener('touchstart', (event) => {
    touchStartTime = event.timeStamp;
});

// Releasing a long press must not click the menu that has opened under the finger.
frame.addEventListener('touchend', (event) => {
    const { clientX, clientY } = event.changedTouches[0];
    const isLongPress = event.timeStamp - touchStartTime > MAX_TAP_DURATION_MS;
    const hasTargetChanged = document.elementFromPoint(clientX, clientY) !== event.target;
    if (event.cancelable && isLongPress && hasTargetChanged) {
        event.preventDefault();
    }
});
