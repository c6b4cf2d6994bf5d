/** Writes `bytes` at offset 0 through the VFS, since the pool's `importDb` rejects ciphertext. */
export function writeVfsFile({ capi, wasm }, vfsName, path, bytes) {
    function callMethod(functionPointer, ...args) {
        const resultCode = wasm.functionEntry(functionPointer)(...args);
        if (resultCode !== capi.SQLITE_OK) {
            throw new Error(`VFS call failed: path=${path}, resultCode=${resultCode}`);
        }
    }

    const flags = capi.SQLITE_OPEN_MAIN_DB | capi.SQLITE_OPEN_READWRITE | capi.SQLITE_OPEN_CREATE;
    const vfs = new capi.sqlite3_vfs(capi.sqlite3_vfs_find(vfsName));
    const file = new capi.sqlite3_file();
    const scope = wasm.scopedAllocPush();
    try {
        const pathPointer = wasm.scopedAllocCString(path);
        const bytesPointer = wasm.scopedAlloc(Math.max(bytes.length, 1));
        wasm.heap8u().set(bytes, bytesPointer);

        callMethod(
            vfs.$xOpen,
            vfs.pointer,
            pathPointer,
            file.pointer,
            flags,
            wasm.scopedAllocPtr(),
        );
        const methods = new capi.sqlite3_io_methods(file.$pMethods);
        callMethod(methods.$xWrite, file.pointer, bytesPointer, bytes.length, 0n);
        callMethod(methods.$xClose, file.pointer);
    } finally {
        wasm.scopedAllocPop(scope);
        file.dispose();
    }
}
