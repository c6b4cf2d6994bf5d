export function createBrowserSharing() {
    const objectUrls = [];

    function downloadFile(fileName, text) {
        const link = document.createElement('a');
        link.href = URL.createObjectURL(new Blob([text], { type: 'application/octet-stream' }));
        link.download = fileName;
        link.click();
        objectUrls.push(link.href);
    }

    return {
        async saveFile(fileName, text) {
            downloadFile(fileName, text);
            return true;
        },
        shareFile: async (fileName, text) => downloadFile(fileName, text),
        shareText: async (text) => downloadFile('shared_text.txt', text),
        async deleteTemporaryFiles() {
            objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
        },
    };
}
