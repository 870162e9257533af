const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "0:07", "12:07" or "1:02:07". */
export function formatCallDuration(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padNumber(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
