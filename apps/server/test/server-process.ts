import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { TestServer } from './test-server';

export type ServiceCall = 'engine' | 'putImage' | 'deleteUserImages';
export type ProcessMessage = { url: string } | { call: ServiceCall };

/** Starts a separate server process on the database and image directory of a test server. */
export async function startServerProcess({
  database,
  imageDirectory,
}: Pick<TestServer, 'database' | 'imageDirectory'>) {
  const child = fork(
    new URL('./server-process-main.ts', import.meta.url),
    [database.url, imageDirectory],
    { execArgv: ['--import', 'tsx'] },
  );
  const exited = once(child, 'exit');
  const calls: ServiceCall[] = [];
  let isPaused = false;

  const url = await new Promise<string>((resolve, reject) => {
    child.on('exit', (code) => reject(new Error(`The server process exited with code ${code}`)));
    child.on('message', (message: ProcessMessage) => {
      if ('url' in message) return resolve(message.url);
      calls.push(message.call);
      if (!isPaused) child.send('continue');
    });
  });

  return {
    url,
    calls,
    /** Makes every further `ServiceCall` wait. */
    pauseCalls(): void {
      calls.length = 0;
      isPaused = true;
    },
    resumeOldestCall(): void {
      child.send('continue');
    },
    /** Returns the exit code. */
    async sendSignal(signal: NodeJS.Signals): Promise<number | null> {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
