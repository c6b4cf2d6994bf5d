/** Returns the bytes of each file in the origin private file system, as a Latin-1 string. */
export function readStoredFiles(page) {
    return page.evaluate(async () => {
        async function readDirectory(directoryHandle) {
            const contents = [];
            for await (const handle of directoryHandle.values()) {
                if (handle.kind === 'directory') {
                    contents.push(...(await readDirectory(handle)));
                } else {
                    const file = await handle.getFile();
                    contents.push(new TextDecoder('latin1').decode(await file.arrayBuffer()));
                }
            }
            return contents;
        }

        await window.tercetDev.waitUntilStorageIdle();
        return readDirectory(await navigator.storage.getDirectory());
    });
}
