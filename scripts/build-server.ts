import { join } from 'node:path';
import { bundleServer } from './bundle-server';

await bundleServer(join(import.meta.dirname, '../apps/server/dist'));
