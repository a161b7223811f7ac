import type { Scenario, ScenarioUser } from './scenario.ts';
import type { CallerName, Statuses } from './statuses.ts';

export interface OperationRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** The JSON body, or the payload of a socket event. */
  body?: unknown;
  /** The multipart field `file`. */
  file?: { name: string; bytes: Uint8Array };
}

export interface RequestContext extends Scenario {
  /** Who sends the request. The anonymous caller sends the request of `owner`. */
  caller: ScenarioUser;
  /** Creates the caller's own resources in the team. For the non-member it is `owner`. */
  author: ScenarioUser;
}

interface OperationRow {
  expected: Statuses;
  /** Creates the resources of one valid request. Omitted when there is nothing to create or send. */
  prepare?: (context: RequestContext) => OperationRequest | Promise<OperationRequest | void>;
}

/** A key is `METHOD /path` or `EMIT event`, then any words that tell two rows of it apart. */
export type OperationTable = Record<string, OperationRow>;

export interface Operation extends OperationRow {
  name: string;
  method: string;
  /** The path template of an endpoint, or the name of a socket event. */
  target: string;
  /** Whether the row is a further one for its endpoint or event. */
  isVariant: boolean;
}

export function listOperations(table: OperationTable): Operation[] {
  return Object.entries(table).map(([name, row]) => {
    const [method, target, ...words] = name.split(' ');
    return { ...row, name, method, target, isVariant: words.length > 0 };
  });
}

export function isSocketEvent(operation: Operation) {
  return operation.method === 'EMIT';
}

export function findPermittedCaller({ expected }: Operation): CallerName {
  const callerNames: CallerName[] = ['owner', 'coach', 'admin', 'removedMember'];
  return callerNames.find((callerName) => expected[callerName] < 400);
}
