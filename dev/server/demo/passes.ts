import type { PassFields } from '../../../server/src/modules/etp/pass-schemas.ts';

export type DemoPass = Omit<PassFields, 'issuedAt' | 'validUntil'> & { hoursLeft: number };

const DOLOMITE = {
  mineral: 'Dolomite',
  quantityTonnes: 24,
  origin: 'Bhedaghat, Jabalpur',
  destination: 'Lakhnadon, Seoni',
};
const SAND = {
  mineral: 'River sand',
  quantityTonnes: 18,
  origin: 'Shahpura, Jabalpur',
  destination: 'Nainpur, Mandla',
};
const IRON_ORE = {
  mineral: 'Iron ore',
  quantityTonnes: 28.5,
  origin: 'Sihora, Jabalpur',
  destination: 'Siltara, Raipur',
};
const LIMESTONE = {
  mineral: 'Limestone',
  quantityTonnes: 25,
  origin: 'Kymore, Katni',
  destination: 'Richhai, Jabalpur',
};
const LOADS = [DOLOMITE, IRON_ORE, LIMESTONE, DOLOMITE, SAND];
const REGISTRATION_SERIES = ['MP 20 GB', 'MP 21 HB', 'MP 51 HA', 'MP 20 HC', 'MP 49 GA', 'MP 22 KA', 'CG 04 JD'];

/** The passes to try on the verify screen. */
export const DEMO_PASSES = {
  active: { ...DOLOMITE, passNo: 'ETP-2027-018452', vehicleRegNo: 'MP 20 GA 6157', hoursLeft: 5.8 },
  longHaul: { ...IRON_ORE, passNo: 'ETP-2027-018460', vehicleRegNo: 'AB 12 CD 3456', hoursLeft: 7.5 },
  limestone: { ...LIMESTONE, passNo: 'ETP-2027-018477', vehicleRegNo: 'MP 22 KA 1190', hoursLeft: 7 },
  used: { ...SAND, passNo: 'ETP-2027-018390', vehicleRegNo: 'MP 21 HA 3456', hoursLeft: 6.5 },
  expired: { ...SAND, passNo: 'ETP-2027-018201', vehicleRegNo: 'MP 51 HA 2204', hoursLeft: -3 },
  cancelled: {
    ...LIMESTONE,
    passNo: 'ETP-2027-018215',
    vehicleRegNo: 'MP 20 HC 5580',
    hoursLeft: 2,
    status: 'Cancelled',
  },
} satisfies Record<string, DemoPass>;

export function getRoutinePass(index: number): DemoPass {
  return {
    ...(LOADS[index % LOADS.length] ?? DOLOMITE),
    passNo: `ETP-2027-0${17400 + index * 7}`,
    vehicleRegNo: `${REGISTRATION_SERIES[index % REGISTRATION_SERIES.length]} ${1000 + ((index * 3571) % 9000)}`,
    hoursLeft: 3 + (index % 4),
  };
}
