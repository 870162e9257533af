import { startPreviewServer } from '../../../scripts/export-preview';

/** Serves one static export to all workers, unless `PREVIEW_URL` names a running preview. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;
  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return () => preview.close();
}
