const query = new URLSearchParams(location.search);

/** The preview's settings, from the page's query string. */
export const parameters = {
  /** Each id is a separate device with its own storage. */
  deviceId: query.get('deviceId') ?? '1',
  serverUrl: query.get('serverUrl') ?? process.env.EXPO_PUBLIC_SERVER_URL ?? null,
  /** The development server's API for its fakes. */
  controlUrl: query.get('controlUrl') ?? process.env.EXPO_PUBLIC_CONTROL_URL ?? null,
  /** The link that launches the app. */
  initialUrl: query.get('initialUrl'),
  /** The story to show in place of the app. */
  storyId: query.get('story'),
  /** The phone's text size setting, where 2 is 200%. */
  fontScale: Number(query.get('fontScale') ?? 1),
  /** Shows the phone's screen alone, filling the window. The preview page embeds this view. */
  isScreenOnly: query.get('view') === 'screen',
};

/** Returns this page's URL with `changes` applied to its query. A null removes the parameter. */
export function buildPreviewUrl(changes: Record<string, string | null>): string {
  const url = new URL(location.href);
  url.hash = '';
  for (const [name, value] of Object.entries(changes)) {
    if (value === null) url.searchParams.delete(name);
    else url.searchParams.set(name, value);
  }
  return url.href;
}

export function getDeviceKey(name: string): string {
  return `device:${parameters.deviceId}:${name}`;
}
