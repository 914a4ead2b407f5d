import type { Ports } from '../ports/Ports';

/**
 * Assembles the platform's adapters; Metro resolves the `.ios.ts` or `.android.ts` file. Call it
 * once, at module scope of the entry point, because it defines the background location task.
 */
export function createPorts(): Ports;
