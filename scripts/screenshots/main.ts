import { startPreviewServer } from '../export-preview';
import { captureStories } from './capture-stories';
import { parseOptions, type ScreenshotOptions } from './options';

async function captureFromExport(options: ScreenshotOptions): Promise<string[]> {
  console.log('Exporting the preview');
  const server = await startPreviewServer();
  try {
    return await captureStories(server.url, options);
  } finally {
    await server.close();
  }
}

const options = parseOptions();
const errorLines = options.previewUrl
  ? await captureStories(options.previewUrl, options)
  : await captureFromExport(options);

for (const errorLine of errorLines) console.error(errorLine);
process.exitCode = errorLines.length > 0 ? 1 : 0;
