// react-native-web's TextInput ref is the DOM element, which lacks React Native's setSelection.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
    prototype.setSelection = function setSelection(start, end) {
        this.setSelectionRange(start, end);
    };
}
