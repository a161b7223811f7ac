import { RequestError } from './errors.ts';
import { rideImportTasks } from './features/rideImports/tasks.ts';
import { rideTasks } from './features/rides/tasks.ts';
import { routeTasks } from './features/routes/tasks.ts';

const tasks = { ...rideTasks, ...routeTasks, ...rideImportTasks };
export type Tasks = typeof tasks;

export interface TaskRequest {
  name: keyof Tasks;
  parameters: unknown[];
}

export type TaskResult =
  { value: unknown } | { error: Pick<RequestError, 'statusCode' | 'code' | 'message'> };

/** The entry point of the worker pool's threads. */
export default async function handleTask({ name, parameters }: TaskRequest): Promise<TaskResult> {
  try {
    const value: unknown = await Reflect.apply(tasks[name], undefined, parameters);
    return { value };
  } catch (error) {
    // A thrown error loses its class and its own properties between threads.
    if (error instanceof RequestError) {
      return { error: { statusCode: error.statusCode, code: error.code, message: error.message } };
    }
    throw error;
  }
}
