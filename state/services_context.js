import { createContext, useContext } from 'react';

/**
 * Everything that the app needs from the platform. An entry point creates it and passes it to
 * `App`. Every `path` is relative to the document directory.
 *
 * @typedef {object} Services
 * @property {SqlDriver} sqlDriver
 * @property {{readKey: () => Promise<?string>, writeKey: (hexKey: string) => Promise<void>}} keystore
 * @property {FileSystem} fileSystem
 * @property {Crypto} crypto
 * @property {{getTime: () => number}} clock Milliseconds since the epoch.
 * @property {{playImpact: (strength: 'light'|'medium') => Promise<void>}} haptics May reject.
 * @property {Sharing} sharing
 * @property {{pickFile: () => Promise<?PickedFile>}} documentPicker Null on cancel.
 * @property {{writeText: (text: string) => Promise<void>}} clipboard
 * @property {{authenticate: (prompt: string) => Promise<'passed'|'failed'|'not_enrolled'>}} authentication
 * @property {{setEnabled: (isEnabled: boolean) => Promise<void>}} screenPrivacy
 * @property {Shortcuts} shortcuts
 * @property {SystemUi} systemUi
 * @property {Function} MenuView Has the props of `MenuView` from `@react-native-menu/menu`.
 */

/**
 * @typedef {object} SqlDriver
 * @property {(path: string) => Promise<SqlConnection>} openConnection Unkeyed. Creates the file.
 * @property {(path: string) => string} resolvePath The file name that `ATTACH` takes.
 *
 * @typedef {object} SqlConnection Errors keep SQLite's message. Calls never overlap.
 * @property {(sql: string) => Promise<void>} execute Any number of statements, no parameters.
 * @property {(sql: string, parameters?: Array) => Promise<object[]>} query One statement of any
 *     kind with `?` parameters, prepared once per connection. Resolves with its rows.
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} FileSystem
 * @property {(path: string) => Promise<boolean>} hasFile
 * @property {(path: string) => Promise<void>} createDirectory Idempotent; creates parents.
 * @property {(path: string) => Promise<string[]>} listFileNames Empty for a missing directory.
 * @property {(sourcePath: string, targetPath: string) => Promise<void>} moveFile Never overwrites.
 * @property {(path: string) => Promise<void>} deleteFile Idempotent.
 */

/**
 * @typedef {object} Crypto
 * @property {(byteCount: number) => Promise<Uint8Array>} getRandomBytes
 * @property {() => string} createUuid
 * @property {(text: string) => Promise<string>} computeSha256 Lowercase hex.
 * @property {() => Pbkdf2} loadPbkdf2 Throws if the native module does not load.
 *
 * @callback Pbkdf2 PBKDF2-HMAC-SHA256.
 * @param {{password: Uint8Array, salt: Uint8Array, iterations: number, keyLength: number}} options
 * @returns {Promise<Uint8Array>} `keyLength` bytes.
 */

/**
 * @typedef {object} Sharing
 * @property {(fileName: string, text: string) => Promise<boolean>} saveFile False on cancel.
 * @property {(fileName: string, text: string) => Promise<void>} shareFile
 * @property {(text: string) => Promise<void>} shareText
 * @property {() => Promise<void>} deleteTemporaryFiles Copies left by sharing and by the picker.
 *
 * @typedef {object} PickedFile
 * @property {string} name
 * @property {number} size In bytes.
 * @property {() => Promise<Uint8Array>} readBytes
 * @property {() => Promise<void>} deleteCopy Deletes the picker's copy, never the original.
 */

/**
 * @typedef {object} Shortcuts
 * @property {(items: {padId: number, title: string}[]) => Promise<void>} setItems
 * @property {(listener: (padId: number) => void) => () => void} subscribe Also delivers, once,
 *     the shortcut that launched the app.
 *
 * @typedef {object} SystemUi
 * @property {() => void} hideSplashScreen Idempotent.
 * @property {(appearance: {backgroundColor: string, isDark: boolean}) => void} setAppearance
 *     Colours the root view, and sets the colour scheme of native menus and sheets.
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
    return useContext(ServicesContext);
}
