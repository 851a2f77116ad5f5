import type { Dependencies } from '../dependencies';
import { getUtcDate } from '../http/request-headers';
import { callService } from '../outside-service';

/** `{UTC date}_{userId}`, so that markers sort by age and keep their date when they are copied. */
const NAME_PATTERN = /^(\d{4}-\d{2}-\d{2})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

type MarkerDependencies = Pick<Dependencies, 'imageStore' | 'settings'>;

interface DeletionMarker {
  name: string;
  deletedOn: string;
  userId: string;
}

/** Records a deletion outside the database, where restoring a dump cannot undo it. */
export function saveDeletionMarker(
  { imageStore, settings }: MarkerDependencies,
  userId: string,
): Promise<void> {
  const name = `${getUtcDate()}_${userId}`;
  return callService(settings, 'images', () => imageStore.putDeletionMarker(name));
}

/** Yields the oldest first. Other files among the markers are skipped. */
export async function* iterateDeletionMarkers({
  imageStore,
  settings,
}: MarkerDependencies): AsyncGenerator<DeletionMarker> {
  const listNames = (afterName: string) =>
    callService(settings, 'images', () => imageStore.listDeletionMarkers(afterName));

  for (let cursor: string | undefined = ''; cursor !== undefined;) {
    const names = await listNames(cursor);
    for (const name of names) {
      const [, deletedOn, userId] = NAME_PATTERN.exec(name) ?? [];
      if (deletedOn && userId) yield { name, deletedOn, userId };
    }
    cursor = names.at(-1);
  }
}
