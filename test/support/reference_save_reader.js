// Prints the content of a protected save file, with no code of the app.
// Usage: node reference_save_reader.js PASSWORD < FILE
const { readFileSync } = require('node:fs');

const { Base64, PBKDF2, SHA256 } = require('crypto-es');
const { secretbox } = require('tweetnacl');

const { header, body } = JSON.parse(readFileSync(0, 'utf8'));
if (SHA256(body).toString() !== header.checksum) {
    throw new Error(`Checksum mismatch: checksum=${header.checksum}`);
}
const key = PBKDF2(process.argv[2].normalize('NFC'), Base64.parse(header.salt), {
    keySize: 8,
    iterations: header.iterations,
});
process.stdout.write(
    secretbox.open(
        Buffer.from(body, 'base64'),
        Buffer.from(header.nonce, 'base64'),
        Buffer.from(key.toString(), 'hex'),
    ),
);
