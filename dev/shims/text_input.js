// react-native-web's TextInput ref is the DOM element, which lacks React Native's setSelection.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    prototype.setSelection = function setSelection(start, end) {
        this.setSelectionRange(start, end);
    };
}

// A browser scrolls every ancestor to a focused element, even the pager, which a phone does not.
HTMLTextAreaElement.prototype.focus = function focus() {
    HTMLElement.prototype.focus.call(this, { preventScroll: true });
};
