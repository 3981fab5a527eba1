const cleanups: (() => unknown)[] = [];

export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

/** Runs the last added cleanup first. */
export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
