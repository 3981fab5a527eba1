import { randomUUID } from 'node:crypto';
import {
  assignGrievance,
  closeGrievance,
  reopenGrievance,
  resolveGrievance,
  startGrievance,
} from '../../../server/src/modules/grievances/action-service.ts';
import type { NewGrievance } from '../../../server/src/modules/grievances/schemas.ts';
import { createComment, createGrievance } from '../../../server/src/modules/grievances/service.ts';
import { markNotificationsRead } from '../../../server/src/modules/notifications/service.ts';
import { attachDemoPhoto } from './photos.ts';
import type { Directorate, StaffName } from './staff.ts';

const STAGES = ['Submitted', 'Assigned', 'InProgress', 'Resolved', 'Reopened', 'Closed'] as const;

type DemoGrievance = [
  ageInDays: number,
  complainant: StaffName,
  stage: (typeof STAGES)[number],
  category: NewGrievance['category'],
  subject: string,
  description: string,
];

// Oldest first, so that the references ascend.
const GRIEVANCES: DemoGrievance[] = [
  [
    29,
    'imran',
    'Closed',
    'equipment',
    'Survey GPS unit does not charge',
    'The handheld unit has not charged since the last field visit to Sihora.',
  ],
  [
    26,
    'employee',
    'Closed',
    'pay',
    'House rent allowance at the old rate',
    'My pay slip still shows the rate of my previous posting in Mandla.',
  ],
  [
    26,
    'deepak',
    'Assigned',
    'facilities',
    'No shade at the weighbridge cabin',
    'The tin roof came off in the storm and staff stand in the sun all day.',
  ],
  [
    24,
    'meena',
    'Assigned',
    'pay',
    'Field allowance not credited',
    'The field allowance for last month is missing from my salary account.',
  ],
  [
    19,
    'kavita',
    'Closed',
    'leave',
    'Earned leave balance looks wrong',
    'Six days that I cancelled in October are still counted as used.',
  ],
  [
    19,
    'suresh',
    'Closed',
    'equipment',
    'गाड़ी में जैक और स्टेपनी नहीं है',
    'कार्यालय की जीप में जैक और स्टेपनी दोनों नहीं हैं, रास्ते में परेशानी होती है।',
  ],
  [
    13,
    'deepak',
    'Closed',
    'safety',
    'First aid box is empty',
    'The first aid box in the field vehicle has not been refilled this year.',
  ],
  [
    12,
    'operator',
    'InProgress',
    'facilities',
    'चेकपोस्ट पर पीने का पानी नहीं है',
    'बरगी चेकपोस्ट पर दो हफ़्ते से पानी का टैंकर नहीं आया है।',
  ],
  [
    9,
    'employee',
    'Resolved',
    'equipment',
    'Printer in the lease section jams',
    'Every second page jams, so lease orders are going out late.',
  ],
  [
    7,
    'kavita',
    'Reopened',
    'pay',
    'Travel claim unpaid',
    'My claim for the Bhopal training was approved but has not been paid.',
  ],
  [
    7,
    'imran',
    'Assigned',
    'transfer',
    'Relieving order not issued',
    'My transfer was approved three weeks ago and the relieving order is still awaited.',
  ],
  [
    2,
    'meena',
    'Submitted',
    'facilities',
    'Washroom light is not working',
    'The light in the ground floor washroom has been out for a week.',
  ],
  [
    0.06,
    'imran',
    'Submitted',
    'safety',
    'Safety boots not issued',
    'Field staff have not received this year’s boots, and quarry visits start next week.',
  ],
];

function seedGrievance(
  { actAs, userIds }: Directorate,
  [ageInDays, complainant, stage, category, subject, description]: DemoGrievance,
): string {
  const handler = complainant === 'deepak' ? 'otherOfficial' : 'official';
  const hasReached = (candidate: (typeof STAGES)[number]): boolean =>
    STAGES.indexOf(stage) >= STAGES.indexOf(candidate);
  const id = randomUUID();
  createGrievance(actAs(complainant, ageInDays), { clientId: id, category, subject, description });
  if (hasReached('Assigned')) assignGrievance(actAs(handler, ageInDays - 0.2), id, userIds[handler]);
  if (hasReached('InProgress')) startGrievance(actAs(handler, ageInDays - 1), id);
  if (hasReached('Resolved'))
    resolveGrievance(actAs(handler, ageInDays * 0.7), id, 'The section concerned has set this right.');
  if (stage === 'Reopened')
    reopenGrievance(actAs(complainant, 1.5), id, 'The amount has still not reached my account.');
  if (stage === 'Closed') closeGrievance(actAs(complainant, ageInDays * 0.6), id);
  if (ageInDays > 8) [handler, complainant].forEach((name) => markNotificationsRead(actAs(name as StaffName), id));
  return id;
}

export async function seedGrievances(directorate: Directorate): Promise<void> {
  const { actAs } = directorate;
  for (const grievance of GRIEVANCES.filter(([ageInDays]) => ageInDays > 4)) seedGrievance(directorate, grievance);

  const id = seedGrievance(directorate, [
    4,
    'employee',
    'InProgress',
    'facilities',
    'Water seepage in the record room',
    'The wall behind the lease files is damp and peeling.',
  ]);
  await attachDemoPhoto(actAs('employee', 4), 'grievance', id, 'damp-wall');
  await attachDemoPhoto(actAs('employee', 4), 'grievance', id, 'file-racks');
  createComment(actAs('official', 1.8), id, { clientId: randomUUID(), text: 'Plumber will seal the tank on Monday.' });
  createComment(actAs('employee', 0.03), id, { clientId: randomUUID(), text: 'Files are now on the top rack.' });

  createGrievance(actAs('kavita', 3), {
    clientId: randomUUID(),
    category: 'conduct',
    isConfidential: true,
    subject: 'Pressure to backdate an inspection note',
    description: 'I was asked to change the date on a note, and want this looked into outside our office.',
  });
  for (const grievance of GRIEVANCES.filter(([ageInDays]) => ageInDays <= 4)) seedGrievance(directorate, grievance);
}
