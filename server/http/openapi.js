import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorSchema } from './errors.js';

function transform({ schema = {}, route, ...rest }) {
  const security = route.config?.access === 'public' ? [] : [{ session: [] }];
  const response = { '4xx': errorSchema, ...schema.response };
  return jsonSchemaTransform({ ...rest, route, schema: { ...schema, security, response } });
}

/** Serves an OpenAPI document made from the schemas of the routes that are registered after this. */
export async function describeRoutes(app) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Expiry Tracker API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform,
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
}
