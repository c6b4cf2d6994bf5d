// Android reports a selection that JavaScript has set. `focusin` makes React forget the previous
// selection, so that it reports an equal one too.
function reportSelection(element) {
    element.dispatchEvent(new FocusEvent('focusin', { bubbles: true }));
    document.dispatchEvent(new Event('selectionchange'));
}

// react-native-web's TextInput ref is the DOM element, which lacks React Native's setSelection.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    prototype.setSelection = function setSelection(start, end) {
        this.setSelectionRange(start, end);
        queueMicrotask(() => reportSelection(this));
    };
}

// A browser scrolls every ancestor to a focused element, even the pager, which a phone does not.
HTMLTextAreaElement.prototype.focus = function focus() {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
};
