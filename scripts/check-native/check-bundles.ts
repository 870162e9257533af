import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY, runExpo } from '../run-expo';

const PLATFORMS = ['ios', 'android'] as const;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const NATIVE_SERVICES_SOURCE = '/apps/mobile/src/platform/native/services.ts';
// Source paths are relative to the workspace root.
const DEVELOPMENT_SOURCE_PATTERNS = [
  /^\/(dev|test|scripts|apps\/mobile\/test)\//,
  /^\/(apps|packages)\/.*\.(stories|test|fixtures)\.tsx?$/,
  /\/node_modules\/(react-native-web|msw|@sqlite\.org)\//,
];

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Exports both phone bundles, and asserts that each is Hermes bytecode with no development code. */
export async function checkBundles(outputDirectory: string): Promise<void> {
  await runExpo(MOBILE_DIRECTORY, ['export', '--source-maps', `--output-dir=${outputDirectory}`]);
  const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));

  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const bundle = await readFile(bundlePath);
    assert.equal(
      bundle.readBigUInt64LE(),
      HERMES_MAGIC_NUMBER,
      `The ${platform} bundle is not Hermes bytecode`,
    );

    const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
    assert(
      sources.includes(NATIVE_SERVICES_SOURCE),
      `The ${platform} bundle lacks ${NATIVE_SERVICES_SOURCE}`,
    );
    const developmentSources = sources.filter(isDevelopmentSource);
    assert.equal(
      developmentSources.length,
      0,
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    );
    console.log(`${platform} bundle: ${sources.length} modules, ${bundle.length} bytes`);
  }
}

function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_SOURCE_PATTERNS.some((pattern) => pattern.test(sourcePath));
}

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Content;
}
