// Runs in Chromium.

export function waitForDomEvent(target: EventTarget, type: string, timeoutMs = 20_000) {
  return new Promise((resolve, reject) => {
    target.addEventListener(type, resolve, { once: true });
    setTimeout(reject, timeoutMs, new Error(`No event of type=${type} in timeoutMs=${timeoutMs}`));
  });
}
