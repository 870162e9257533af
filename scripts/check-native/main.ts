import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY } from '../run-expo';
import { checkAutolinking } from './check-autolinking';
import { checkBundles } from './check-bundles';
import { checkPrebuild } from './check-prebuild';

// The directory is inside the app, so that Expo resolves the app's dependencies from it.
const parentDirectory = path.join(MOBILE_DIRECTORY, '.expo');
await mkdir(parentDirectory, { recursive: true });
const temporaryDirectory = await mkdtemp(path.join(parentDirectory, 'check-native-'));

try {
  await checkAutolinking();
  await checkPrebuild(path.join(temporaryDirectory, 'project'));
  await checkBundles(path.join(temporaryDirectory, 'export'));
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
