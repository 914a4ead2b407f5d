import type { Database } from '../src/database/database';
import type { Ports } from '../src/ports/Ports';

/** The database and the file ports, which differ between a browser and a development build. */
export interface DevStorage {
  database: Database;
  filePorts: Pick<Ports, 'backupStorage' | 'fileSharing' | 'pdfRenderer'>;
  /** Resolves when every write so far would survive a reload. */
  persistDatabase(): Promise<void>;
  loadValue(key: string): Promise<string | null>;
  saveValue(key: string, value: string): Promise<void>;
}
