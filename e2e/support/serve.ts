import { once } from 'node:events';

import { startWebServer } from './web-server';

const server = await startWebServer(Number(process.env.PORT));
await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
await server.close();
