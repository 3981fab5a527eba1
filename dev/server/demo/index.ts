import type { Services } from '../../../server/src/context.ts';
import { seedAdmin } from './admin.ts';
import { seedEtp } from './etp.ts';
import { seedFleet } from './fleet.ts';
import { seedGrievances } from './grievances.ts';
import { seedInspections } from './inspections.ts';
import { seedLeave } from './leave.ts';
import { seedStaff } from './staff.ts';

/** Creates every record through the real services, with dates relative to now. */
export async function seedDemoData(services: Services): Promise<void> {
  const directorate = await seedStaff(services);
  seedAdmin(directorate);
  seedFleet(directorate);
  seedEtp(directorate);
  await seedGrievances(directorate);
  seedLeave(directorate);
  await seedInspections(directorate);
  // Staff have read their notifications up to yesterday.
  services.database.run(
    'UPDATE notifications SET read_at = created_at WHERE read_at IS NULL AND created_at < @cutoff',
    { cutoff: directorate.actAs('admin', 1).now },
  );
}
