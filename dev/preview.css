/* The stack navigator scrolls the document instead of a screen that is exactly the body's size. */
html body {
    height: calc(100% - 1px);
    background: #e5e2dd;
}

body #root {
    position: fixed;
    inset: 0;
    overflow: clip;
    contain: strict;
    background: #fffdf9;
    -webkit-tap-highlight-color: transparent;
    -webkit-touch-callout: none;
    -webkit-user-select: none;
    user-select: none;
}

/* The browser would otherwise claim a horizontal swipe and cancel its pointer events. */
#root * {
    touch-action: pan-y !important;
    scrollbar-width: none;
}

#root input,
#root textarea {
    outline: none;
    -webkit-user-select: text;
    user-select: text;
}

/* A browser scrolls a hidden overflow to reach a focused element, which would shift the pager. */
#root [data-testid='pad-carousel'],
#root [data-testid='carousel-content-container'] {
    overflow: clip;
}

/* Paper focuses the first item of each menu that it opens. */
#root [role='menuitem'] {
    outline: none;
}

.system-overlay {
    position: absolute;
    inset: 0;
    z-index: 1;
    display: grid;
    place-items: center;
    background: rgb(0 0 0 / 40%);
}

.system-dialog {
    box-sizing: border-box;
    width: min(310px, 100% - 32px);
    padding: 24px;
    border-radius: 20px;
    background: Canvas;
    color: CanvasText;
    font:
        15px/21px system-ui,
        sans-serif;
    text-align: center;
}

.system-dialog h2 {
    margin: 0;
    font-size: 18px;
    line-height: 24px;
}

.system-dialog p {
    margin: 8px 0 0;
}

.system-dialog-buttons {
    display: flex;
    gap: 12px;
    margin-top: 20px;
}

.system-dialog button {
    flex: 1;
    height: 48px;
    border: 0;
    border-radius: 16px;
    background: rgb(128 128 128 / 18%);
    color: inherit;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
}

.system-dialog button.primary {
    background: CanvasText;
    color: Canvas;
}

/* The phone frame. Equal to FRAME_MEDIA_QUERY in mount_control_panel.js. */
@media (min-width: 760px) and (not (pointer: coarse)) {
    body {
        --status-bar-height: 47px;
        --home-indicator-height: 24px;
    }

    body #root {
        left: calc(50% - 351px);
        width: 390px;
        height: min(844px, 100% - 32px);
        margin-block: auto;
        border-radius: 40px;
        box-shadow:
            0 0 0 6px #26211d,
            0 20px 48px rgb(38 33 29 / 28%);
    }

    /* react-native-safe-area-context reads its insets from the padding of this element. */
    body > [style*='safe-area-inset-top'] {
        padding: var(--status-bar-height) 0 var(--home-indicator-height) !important;
    }

    #root::before,
    #root::after {
        position: absolute;
        z-index: 2;
        pointer-events: none;
    }

    #root::before {
        content: '9:41' / '';
        top: 4px;
        left: 36px;
        color: CanvasText;
        font:
            600 15px / var(--status-bar-height) system-ui,
            sans-serif;
    }

    #root::after {
        content: '';
        inset: auto 128px 8px;
        height: 5px;
        border-radius: 3px;
        background: CanvasText;
    }
}
