function selectFile() {
    return new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.hidden = true;

        function finishSelection() {
            input.remove();
            resolve(input.files[0]);
        }

        input.addEventListener('change', finishSelection);
        input.addEventListener('cancel', finishSelection);
        document.body.append(input);
        input.click();
    });
}

async function pickFile() {
    const file = await selectFile();
    if (!file) {
        return null;
    }
    return {
        name: file.name,
        size: file.size,
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
        // A file input makes no copy.
        deleteCopy: async () => {},
    };
}

export function createBrowserDocumentPicker() {
    return { pickFile };
}
