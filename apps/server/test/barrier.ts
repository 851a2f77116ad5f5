import { EventEmitter, once } from 'node:events';

/** Pauses a service call, so that a test can act while a request is in flight. */
export function createBarrier() {
  const events = new EventEmitter();
  const reached = once(events, 'reach');
  const released = once(events, 'release');
  return {
    /** Resolves when the first caller waits. */
    reached,
    async waitForRelease(): Promise<void> {
      events.emit('reach');
      await released;
    },
    release: () => void events.emit('release'),
  };
}

export const waitForever = () => new Promise<never>(() => undefined);
