// Node 20 cannot start a worker thread from a .ts file. A bundled server does not use this entry.
import { register } from 'tsx/esm/api';

register();

export default (await import('./worker.ts')).default;
