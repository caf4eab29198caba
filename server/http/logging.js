import { LogController } from 'fastify';

// Addresses carry codes, and database errors carry rows in their other fields, so neither is logged.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
  err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
};

export const loggingOptions = ({ logLevel, logStream }) => ({
  logger: logLevel !== 'silent' && { level: logLevel, stream: logStream, base: null, serializers },
  logController: new LogController({ disableRequestLogging: true }),
});

export function logRequest(request, reply, done) {
  const { url, config } = request.routeOptions;
  request.log[url && !config.quiet ? 'info' : 'debug']({
    method: request.method,
    route: url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
    account: request.account?.id,
  });
  done();
}
