/** Calls `listener` when another frame changes the localStorage entry `key`. */
export function subscribeToStorageKey(key: string, listener: () => void): () => void {
  function handleStorageEvent(event: StorageEvent): void {
    if (event.key === key) listener();
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}
