import fastify, { LogController } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerApiRoutes } from './api-routes';
import { connectDatabase, migrateDatabase } from './db/database';
import type { App, Dependencies } from './dependencies';
import { ApiError } from './http/api-error';
import { createErrorHandler, sendError } from './http/error-handler';
import { registerJsonBodyParser } from './http/json-body';
import { createLoggerOptions, createLoggingMonitoring, registerRequestLog } from './http/logging';
import { registerOpenApi } from './http/openapi';
import { registerRequestDrain } from './http/request-drain';
import { registerSecurityHeaders } from './http/security-headers';
import { registerValidation } from './http/validation';
import { registerWebApp } from './http/web-app';
import { startMaintenance } from './maintenance';
import { repairRestoredDatabase } from './privacy/restored-database';
import { createGuardedEngine } from './readings/guarded-engine';
import type { ServerSettings, Services } from './services';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** The time that a client has to send its request, a photo included. */
const REQUEST_TIMEOUT_MS = 120_000;

function createApp(settings: ServerSettings): App {
  return fastify({
    logger: createLoggerOptions(settings.log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies?.length ? settings.trustedProxies : false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Requests on open connections are served during shutdown.
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) => sendError(reply, new ApiError('invalid_request')),
  }).withTypeProvider<ZodTypeProvider>();
}

/** Migrates the database and builds the server. The caller listens, and `close()` releases it all. */
export async function createServer(services: Services): Promise<App> {
  const { settings } = services;
  await migrateDatabase(settings.databaseUrl, settings.migrationsDirectory);

  const app = createApp(settings);
  const monitoring = createLoggingMonitoring(services.monitoring, app.log);
  const dependencies: Dependencies = {
    ...services,
    monitoring,
    db: connectDatabase(settings.databaseUrl, settings.databasePoolSize),
    engine: createGuardedEngine(services.engine, monitoring, settings.generationTimeoutMs),
  };
  await repairRestoredDatabase(dependencies).catch(async (error: unknown) => {
    await dependencies.db.$client.end();
    throw new Error('The database was restored, and its restore markers could not be applied', {
      cause: error,
    });
  });
  const stopMaintenance = startMaintenance(dependencies);
  // Close hooks run in reverse order, so this one follows the request drain.
  app.addHook('onClose', async () => {
    await stopMaintenance();
    await services.photoAnalyzer.close();
    await dependencies.db.$client.end();
    await services.monitoring.flush?.();
  });
  registerRequestDrain(app);

  app.setErrorHandler(createErrorHandler(monitoring));
  registerRequestLog(app);
  registerJsonBodyParser(app);
  registerValidation(app);
  await registerSecurityHeaders(app, settings);
  await registerOpenApi(app);
  await app.register((api: App) => registerApiRoutes(api, dependencies));
  await registerWebApp(app, settings.web);
  return app;
}
