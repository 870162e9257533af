import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the browser executable: CHROMIUM_PATH, or else the first match on PATH. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    `Chromium was not found as ${candidates.join(', ')}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
}
