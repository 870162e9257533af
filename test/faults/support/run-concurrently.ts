/** Starts `action` `runCount` times without waiting, and returns all results. */
export function runConcurrently<Result>(
  runCount: number,
  action: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: runCount }, (_, index) => action(index)));
}
