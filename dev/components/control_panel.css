.control-panel {
    position: fixed;
    top: 50%;
    left: calc(50% + 87px);
    translate: 0 -50%;
    display: grid;
    gap: 20px;
    width: 264px;
    max-height: calc(100% - 32px);
    overflow-y: auto;
    color: #26211d;
    font:
        15px/20px system-ui,
        sans-serif;
}

.control-panel h1 {
    margin: 0;
    color: #a63c27;
    font-size: 28px;
    line-height: 36px;
}

.control-panel p,
.control-panel small,
.control-panel legend {
    margin: 0;
    color: #5f574f;
    font-size: 13px;
}

.control-panel p[role='alert'] {
    color: #b3261e;
}

.control-panel fieldset {
    display: grid;
    gap: 1px;
    min-width: 0;
    margin: 0;
    padding: 0;
    border: 0;
}

.control-panel legend {
    padding: 0 0 6px;
    font-weight: 600;
}

.control-panel button {
    display: flex;
    align-items: center;
    gap: 10px;
    min-height: 44px;
    padding: 0 14px;
    border: 0;
    outline-offset: -2px;
    background: #fffdf9;
    color: inherit;
    font: inherit;
    text-align: left;
    cursor: pointer;
}

.control-panel button:first-of-type {
    border-top-left-radius: 16px;
    border-top-right-radius: 16px;
}

.control-panel button:last-of-type {
    border-bottom-left-radius: 16px;
    border-bottom-right-radius: 16px;
}

.control-panel button:hover {
    background: #f8eae3;
}

.control-panel button:active {
    background: #f2d9cf;
}

.control-panel button:disabled {
    opacity: 0.6;
    cursor: default;
}

.control-icon {
    display: flex;
    width: 20px;
}

.control-label {
    flex: 1;
}

.control-panel [role='switch']::after {
    content: '';
    width: 36px;
    height: 22px;
    border-radius: 11px;
    background: radial-gradient(circle, #fff 8px, transparent 8.5px) left / 22px no-repeat #8f877f;
    transition: background 150ms;
}

.control-panel [aria-checked='true']::after {
    background-color: #a63c27;
    background-position: right;
}
