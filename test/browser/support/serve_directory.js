// Usage: node serve_directory.js <directory> <port>
const esbuild = require('esbuild');

const [directory, port] = process.argv.slice(2);

esbuild
    .context({ logLevel: 'warning' })
    .then((context) =>
        context.serve({ servedir: directory, host: '127.0.0.1', port: Number(port) }),
    );
