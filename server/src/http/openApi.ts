import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves the OpenAPI document. Each operation states its access rule as `x-access`. */
export async function registerOpenApi(server: FastifyInstance, publicUrl: string): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Bunchline API',
        version: '1',
        description: 'Errors are `{code, message}` with a stable snake_case `code`.',
      },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform(endpoint) {
      const { schema, url } = jsonSchemaTransform(endpoint);
      const access = endpoint.route.config?.access;
      const security: Record<string, string[]>[] = access === 'public' ? [] : [{ session: [] }];
      return { url, schema: { ...schema, security, 'x-access': access } };
    },
  });

  server.get('/openapi.json', { config: { access: 'public' } }, () => server.swagger());
}
