import * as z from 'zod';
import { daySchema, identifierSchema, timestampSchema } from './text';

export const SUBSCRIPTION_PRODUCT_ID = 'subscription';

const entitlementSchema = z.object({
  /** `subscription` or `spread.<id>`. */
  productId: identifierSchema,
  kind: z.enum(['spread', 'subscription']),
  active: z.boolean(),
  /** Null for a permanent purchase. */
  expiresAt: timestampSchema.nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** The response of `GET /entitlements` and `POST /entitlements/refresh`. */
export const entitlementsResponseSchema = z.object({
  entitlements: z.array(entitlementSchema),
  /** Free uses left: chat messages on `date`, palm and room readings on the account. */
  freeRemaining: z.object({ chat: z.int(), palm: z.int(), room: z.int() }),
  date: daySchema,
});
export type EntitlementsResponse = z.infer<typeof entitlementsResponseSchema>;

/** The subscription unlocks every product. */
export function isProductUnlocked(
  entitlements: readonly Entitlement[],
  productId: string,
): boolean {
  return entitlements.some(
    (entitlement) =>
      entitlement.active &&
      (entitlement.kind === 'subscription' || entitlement.productId === productId),
  );
}
