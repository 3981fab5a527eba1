import type { Database } from '../../database/database.ts';

export function insertPastPosting(
  database: Database,
  posting: { userId: string; checkpostId: string; endedAt: string },
): void {
  database.run(
    'INSERT INTO past_postings (user_id, checkpost_id, ended_at) VALUES (@userId, @checkpostId, @endedAt)',
    posting,
  );
}

/** Returns the checkpost at which the user was posted at `instant`, if they have been transferred since. */
export function findPastCheckpostId(database: Database, userId: string, instant: string): string | undefined {
  return database.findRow<{ checkpostId: string }>(
    `SELECT checkpost_id AS checkpostId FROM past_postings
     WHERE user_id = @userId AND ended_at > @instant ORDER BY ended_at LIMIT 1`,
    { userId, instant },
  )?.checkpostId;
}
