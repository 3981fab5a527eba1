import path from 'node:path';

/** Resolves a path against the caller's directory. npm runs a script in `server/`, and names that one in INIT_CWD. */
export function resolveArgumentPath(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', argument);
}
