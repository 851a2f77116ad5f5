import { eq } from 'drizzle-orm';
import { vi } from 'vitest';
import type { Database } from '../src/db/database';
import { allowanceUses } from '../src/db/schema';
import type { ReadingEngine } from '../src/services';
import { createBarrier } from './barrier';
import { createFixedEngine } from './engines';

/** Makes `engine.generate` wait until the returned barrier is released. */
export function pauseEngine(engine: ReadingEngine) {
  const barrier = createBarrier();
  const pausedEngine = createFixedEngine(() => barrier.waitForRelease());
  vi.spyOn(engine, 'generate').mockImplementation((...parameters) =>
    pausedEngine.generate(...parameters),
  );
  return barrier;
}

/** Has the effect of waiting until the account's leases have run out. */
export async function expireLeases(db: Database, userId: string): Promise<void> {
  await db
    .update(allowanceUses)
    .set({ leaseExpiresAt: new Date(0) })
    .where(eq(allowanceUses.userId, userId));
}
