import { ConfigError } from './config';
import type { RunningServer } from './start-server';

const SHUTDOWN_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** True for an error that the operator fixes in the settings, such as a port that is in use. */
function isSettingsError(error: unknown): error is Error {
  return error instanceof ConfigError || (error instanceof Error && 'syscall' in error);
}

/**
 * Runs `start` as the main task of the process, and closes the server on SIGINT or SIGTERM.
 * A settings error is printed without a stack trace and sets exit code 1.
 */
export async function runServerProcess(start: () => Promise<RunningServer>): Promise<void> {
  // The listeners stay registered because npm and tsx may each forward the same signal.
  const shutdownSignal = new Promise((resolve) => {
    for (const signal of SHUTDOWN_SIGNALS) process.on(signal, resolve);
  });
  try {
    const server = await start();
    await shutdownSignal;
    await server.close();
  } catch (error) {
    if (!isSettingsError(error)) throw error;
    console.error(
      `The server cannot start. Check its settings (see .env.example):\n${error.message}`,
    );
    process.exitCode = 1;
  }
}
