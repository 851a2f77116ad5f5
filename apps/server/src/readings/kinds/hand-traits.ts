import type { PalmFacts } from '@fsf/contract/palm';
import type { Element, HandTraits } from '@fsf/metaphysics';
import { and, eq } from 'drizzle-orm';
import type { Queryable, Transaction } from '../../db/database';
import { handTraits } from '../../db/schema';

interface HandKey {
  userId: string;
  side: PalmFacts['side'];
}

export async function findHandTraits(
  db: Queryable,
  { userId, side }: HandKey,
): Promise<HandTraits | undefined> {
  const [row] = await db
    .select()
    .from(handTraits)
    .where(and(eq(handTraits.userId, userId), eq(handTraits.side, side)));
  return row?.traits;
}

export async function saveHandTraits(
  tx: Transaction,
  hand: HandKey,
  traits: HandTraits,
): Promise<void> {
  await tx
    .insert(handTraits)
    .values({ ...hand, traits })
    .onConflictDoUpdate({ target: [handTraits.userId, handTraits.side], set: { traits } });
}

export async function confirmHandShape(
  tx: Transaction,
  hand: HandKey,
  shape: Element,
): Promise<void> {
  const traits = await findHandTraits(tx, hand);
  if (traits) await saveHandTraits(tx, hand, { ...traits, shape, isShapeConfirmed: true });
}
