import which from 'which';

export function findProgram(command: string, packageName: string) {
  const path = which.sync(command, { nothrow: true });
  if (!path) throw new Error(`${command} was not found on PATH. Install ${packageName}.`);
  return path;
}
