import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { ApiError } from '@frostcall/contract';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Config } from '../../config';
import { StartupError } from '../../startup-error';
import { handleError } from './error-handler';

const MAX_JSON_BODY_BYTES = 256 * 1024;

interface HttpServerOptions {
  config: Config;
  logger: FastifyBaseLogger;
  corsOrigins?: (string | RegExp)[];
}

export async function createHttpServer({
  config,
  logger,
  corsOrigins,
}: HttpServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    // The default request log holds the URL, and invite and check-in links carry a token in theirs.
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    routerOptions: { maxParamLength: 300 },
    frameworkErrors: handleError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'Route not found');
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
        clientAddress: request.ip,
      },
      'Request completed',
    );
    done();
  });

  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(formbody);
  if (corsOrigins) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    });
  }
  await app.register(swagger, {
    openapi: {
      info: { title: 'Frostcall API', version: '1.0.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await app.register(swaggerUi, { routePrefix: '/docs' });
  return app;
}

/** Starts listening and returns the base URL. */
export async function listenOnAddress(app: FastifyInstance, config: Config): Promise<string> {
  await app.ready();
  return app
    .listen({ host: config.HOST, port: config.PORT, backlog: 4096 })
    .catch((error: Error) => {
      throw new StartupError(`Cannot listen (${error.message}). Check HOST and PORT.`);
    });
}
