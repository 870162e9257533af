import { bundleMediaServer, bundleServer } from './bundle-server';

await bundleServer();
await bundleMediaServer();
