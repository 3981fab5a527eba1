/** A message to testProcess.ts, which replies with `{ port }` once it has started or stopped its server. */
export type ServerCommand = { type: 'start'; dataDirectory?: string } | { type: 'stop' };
