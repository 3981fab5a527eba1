import { randomUUID } from 'node:crypto';
import { addDays } from '../../../server/src/domain/time.ts';
import type { SiteType } from '../../../server/src/modules/checklist-templates/schemas.ts';
import { getTemplate } from '../../../server/src/modules/checklist-templates/service.ts';
import { cancelInspection, createInspection, recordFindings } from '../../../server/src/modules/inspections/service.ts';
import { markNotificationsRead } from '../../../server/src/modules/notifications/service.ts';
import { toLocalDate } from '../../../server/src/time-zone.ts';
import { attachDemoPhoto } from './photos.ts';
import type { Directorate, StaffName } from './staff.ts';

const SITES = {
  bhedaghat: { siteName: 'Bhedaghat Dolomite Quarry', siteType: 'quarry', lat: 23.1312, lng: 79.8016 },
  sihora: { siteName: 'Sihora Iron Ore Mine', siteType: 'mine', lat: 23.4871, lng: 80.1043 },
  manegaon: { siteName: 'Manegaon Stone Crusher', siteType: 'crusher', lat: 23.0402, lng: 79.8731 },
  panagar: { siteName: 'Panagar Sand Stockyard', siteType: 'stockyard', lat: 23.2854, lng: 79.9951 },
  shahpura: { siteName: 'शहपुरा रेत घाट', siteType: 'riverbed', lat: 23.1021, lng: 79.6644 },
  kymore: { siteName: 'Kymore Limestone Mine', siteType: 'mine', lat: 24.0533, lng: 80.6089 },
  sleemanabad: { siteName: 'Sleemanabad Marble Quarry', siteType: 'quarry', lat: 23.6398, lng: 80.2561 },
} satisfies Record<string, { siteName: string; siteType: SiteType; lat: number; lng: number }>;

interface DemoInspection {
  site: keyof typeof SITES;
  inspector: StaffName;
  /** Days from today to the visit. */
  dayOffset: number;
  scheduler?: StaffName;
  /** Template positions that failed. Undefined leaves the inspection Scheduled. */
  failedIndexes?: number[];
  remarks?: string;
  followUpDayOffset?: number;
  hasPhoto?: boolean;
  isCancelled?: boolean;
}

const INSPECTIONS: DemoInspection[] = [
  { site: 'bhedaghat', inspector: 'vikram', dayOffset: -96, failedIndexes: [0, 2, 3] },
  { site: 'manegaon', inspector: 'vikram', dayOffset: -61, failedIndexes: [3] },
  { site: 'bhedaghat', inspector: 'official', dayOffset: -34, failedIndexes: [2, 3], followUpDayOffset: 0 },
  { site: 'sihora', inspector: 'official', dayOffset: -9, failedIndexes: [] },
  { site: 'kymore', inspector: 'otherOfficial', dayOffset: -8, failedIndexes: [4] },
  { site: 'shahpura', inspector: 'vikram', dayOffset: -6, failedIndexes: [0], remarks: 'दो सीमा स्तंभ बाढ़ में बह गए हैं।' },
  { site: 'sleemanabad', inspector: 'otherOfficial', dayOffset: -4, failedIndexes: [1, 3, 5], followUpDayOffset: 10 },
  {
    site: 'manegaon',
    inspector: 'official',
    dayOffset: -1,
    failedIndexes: [2, 3],
    remarks:
      'The sprinkler pump is out of order and the main conveyor is uncovered. The owner has 15 days to repair both.',
    followUpDayOffset: 14,
    hasPhoto: true,
  },
  { site: 'sihora', inspector: 'vikram', dayOffset: -3, isCancelled: true },
  { site: 'panagar', inspector: 'vikram', dayOffset: -2, scheduler: 'official' },
  { site: 'shahpura', inspector: 'official', dayOffset: 3, scheduler: 'statewideOfficial' },
  { site: 'kymore', inspector: 'otherOfficial', dayOffset: 5 },
];

async function seedInspection({ actAs, userIds }: Directorate, demo: DemoInspection): Promise<void> {
  const { inspector, scheduler = inspector, dayOffset, failedIndexes, followUpDayOffset } = demo;
  const site = SITES[demo.site];
  const ageInDays = Math.max(0, -dayOffset);
  const { now, config } = actAs(inspector);
  const today = toLocalDate(now, config.timeZone);
  const id = randomUUID();
  createInspection(actAs(scheduler, ageInDays + 5), {
    ...site,
    clientId: id,
    scheduledDate: addDays(today, dayOffset),
    inspectorId: userIds[inspector],
  });

  const visitContext = actAs(inspector, ageInDays);
  markNotificationsRead(visitContext, id);
  if (demo.isCancelled) cancelInspection(visitContext, id);
  if (!failedIndexes) return;
  const { items } = getTemplate(visitContext, site.siteType);
  recordFindings(visitContext, id, {
    clientId: randomUUID(),
    checklist: items.map((item, index) => ({ ...item, result: failedIndexes.includes(index) ? 'fail' : 'pass' })),
    remarks: demo.remarks,
    followUpDate: followUpDayOffset === undefined ? undefined : addDays(today, followUpDayOffset),
    lat: site.lat,
    lng: site.lng,
    accuracyMetres: 9,
  });
  if (demo.hasPhoto) await attachDemoPhoto(visitContext, 'inspection', id, 'quarry');
}

export async function seedInspections(directorate: Directorate): Promise<void> {
  for (const inspection of INSPECTIONS) await seedInspection(directorate, inspection);
}
