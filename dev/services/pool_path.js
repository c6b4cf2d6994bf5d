/** The pool names each file by its URL path. */
export function resolvePoolPath(path) {
    return encodeURI(`/${path}`);
}
