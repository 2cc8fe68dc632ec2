import { createIncomingQueue } from '../../../src/services/incoming';
import { importBrowserFile } from './files';

export const incomingItems = createIncomingQueue();

export async function receiveFile(file: File): Promise<void> {
  incomingItems.emit({ kind: 'file', file: await importBrowserFile(file) });
}
