import type { ServerContext } from '#server/context.ts';
import type { HttpServer } from '#server/http/httpServer.ts';

export function registerChatEndpoints(server: HttpServer, context: ServerContext): void {}
