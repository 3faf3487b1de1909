const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const readline = require('node:readline');
const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 5_000;

/** Starts a child process and passes each line of its output, prefixed with `name`, to `log`. */
function startProcess({ name, command, args = [], log, ...spawnOptions }) {
  const child = spawn(command, args, { ...spawnOptions, stdio: ['ignore', 'pipe', 'pipe'] });
  const exitCode = once(child, 'exit').then(([code]) => code);
  for (const input of [child.stdout, child.stderr]) {
    readline.createInterface({ input }).on('line', (line) => log(`[${name}] ${line}`));
  }

  // A parent that exits without calling stop(), as after a test timeout, leaves no orphan.
  const interruptChild = () => child.kill('SIGINT');
  process.on('exit', interruptChild);
  child.on('exit', () => process.off('exit', interruptChild));

  const isRunning = () => child.exitCode === null && child.signalCode === null;

  return {
    exitCode,

    /** Polls `checkReadiness` until it is true. Throws if the process exits first. */
    async waitUntilReady(checkReadiness) {
      const deadline = Date.now() + STARTUP_TIMEOUT_MS;
      while (!(await checkReadiness())) {
        if (!isRunning()) {
          throw new Error(`Process ${name} exited with code ${await exitCode} during startup.`);
        }
        if (Date.now() > deadline) {
          throw new Error(`Process ${name} was not ready within ${STARTUP_TIMEOUT_MS} ms.`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },

    async stop() {
      // On SIGTERM gunicorn would wait for open WebSockets.
      interruptChild();
      const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
      await exitCode;
      clearTimeout(timer);
    },
  };
}

/** Runs a child process to its end. Throws, with its output, if it fails. */
async function runProcess(options) {
  const lines = [];
  const exitCode = await startProcess({ ...options, log: (line) => lines.push(line) }).exitCode;
  if (exitCode !== 0) {
    throw new Error(`Process ${options.name} exited with code ${exitCode}:\n${lines.join('\n')}`);
  }
}

async function isPortOpen({ host, port }) {
  const socket = net.connect({ host, port });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Collects cleanup functions and runs them in reverse order. */
function createCleanupStack() {
  const cleanups = [];
  return {
    add: (cleanup) => cleanups.push(cleanup),
    async run() {
      while (cleanups.length > 0) {
        await cleanups.pop()();
      }
    },
  };
}

module.exports = { createCleanupStack, isPortOpen, runProcess, startProcess };
