import useSWR, { type SWRResponse } from 'swr';

async function fetchJson<Value>(url: string): Promise<Value> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status=${response.status}`);
  return (await response.json()) as Value;
}

/** Follows a resource of the control server. */
export function usePolledJson<Value>(url: string, intervalMs: number): SWRResponse<Value, Error> {
  return useSWR<Value, Error>(url, fetchJson, {
    refreshInterval: intervalMs,
    refreshWhenOffline: true,
    dedupingInterval: 0,
  });
}
