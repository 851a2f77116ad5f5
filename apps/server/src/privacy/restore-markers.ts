// A marker records a deletion or a withdrawn consent outside the database, where restoring a backup
// cannot undo it. It is an empty file named `{Unix time in ms}_{subject}_{SHA-256 of the user id}`.
import { createHash } from 'node:crypto';
import type { ConsentKind } from '@fsf/contract/consents';
import type { Dependencies } from '../dependencies';
import { callService } from '../outside-service';

const NAME_PATTERN = /^(\d{13})_([a-z]+)_([\da-f]{64})$/;
/** Longer than the 30 days for which the privacy policy allows a backup to be kept. */
const LIFETIME_MS = 35 * 24 * 60 * 60 * 1000;

export type MarkerDependencies = Pick<Dependencies, 'imageStore' | 'settings'>;

export interface Marker {
  name: string;
  createdAt: Date;
  subject: string;
  userIdHash: string;
}

export function saveMarker(
  { imageStore, settings }: MarkerDependencies,
  subject: 'account' | ConsentKind,
  userId: string,
): Promise<void> {
  const name = `${Date.now()}_${subject}_${createHash('sha256').update(userId).digest('hex')}`;
  return callService(settings, 'images', () => imageStore.putMarker(name));
}

/** Yields the oldest first. Other files among the markers are skipped. */
export async function* iterateMarkers({
  imageStore,
  settings,
}: MarkerDependencies): AsyncGenerator<Marker> {
  const listNames = (afterName: string) =>
    callService(settings, 'images', () => imageStore.listMarkers(afterName));

  let cursor: string | undefined = '';
  while (cursor !== undefined) {
    const names = await listNames(cursor);
    for (const name of names) {
      const [, timeMs, subject, userIdHash] = NAME_PATTERN.exec(name) ?? [];
      if (subject && userIdHash)
        yield { name, createdAt: new Date(Number(timeMs)), subject, userIdHash };
    }
    cursor = names.at(-1);
  }
}

export async function deleteExpiredMarkers(dependencies: MarkerDependencies): Promise<void> {
  const { imageStore, settings } = dependencies;
  for await (const { name, createdAt } of iterateMarkers(dependencies)) {
    if (Date.now() - createdAt.getTime() < LIFETIME_MS) return;
    await callService(settings, 'images', () => imageStore.deleteMarker(name));
  }
}
