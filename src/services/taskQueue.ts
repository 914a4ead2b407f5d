export { createTaskQueue } from '../domain/taskQueue';
