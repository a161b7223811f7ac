import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

export function registerAccountEndpoints(_server: HttpServer, _context: ServerContext): void {}
