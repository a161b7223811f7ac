import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

export function registerSuggestionEndpoints(_server: HttpServer, _context: ServerContext): void {}
