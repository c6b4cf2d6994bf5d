import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { buildSync } from 'esbuild';

const NODE_MODULES_DIRECTORY = path.join(__dirname, '../../../node_modules');

/** Returns the path of the bundle. */
export function bundleCrashChild(outputDirectory) {
    const bundlePath = path.join(outputDirectory, 'crash_child.js');
    buildSync({
        entryPoints: [require.resolve('./crash_child')],
        external: ['@signalapp/sqlcipher'],
        outfile: bundlePath,
        bundle: true,
        platform: 'node',
    });
    return bundlePath;
}

/** Sends SIGKILL `delayMs` after the child's event number `eventCount`. Resolves with all events. */
export async function runUntilKilled(bundlePath, session, { eventCount, delayMs }) {
    const child = spawn(process.execPath, [bundlePath, JSON.stringify(session)], {
        env: { ...process.env, NODE_PATH: NODE_MODULES_DIRECTORY },
        stdio: ['ignore', 'pipe', 'inherit'],
    });
    const events = [];
    createInterface({ input: child.stdout }).on('line', (line) => {
        events.push(JSON.parse(line));
        if (events.length === eventCount) setTimeout(() => child.kill('SIGKILL'), delayMs);
    });

    const [exitCode, signal] = await once(child, 'close');
    if (signal !== 'SIGKILL') throw new Error(`Child ended early: exitCode=${exitCode}`);
    return events;
}
