import { bundleMediaServer, bundleServer, bundleSipGateway } from './bundle-server';

await bundleServer();
await bundleMediaServer();
await bundleSipGateway();
