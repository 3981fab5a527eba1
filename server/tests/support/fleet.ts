import { randomUUID } from 'node:crypto';
import { addVehicle } from '../../src/modules/vehicles/admin-service.ts';
import { startTestServer } from './test-server.ts';

export const HELPER = { helperName: 'Manoj Kushwaha', etaNote: 'About 11:00', helperPhone: '00000 40112' };

export async function startFleetOffice() {
  const server = await startTestServer();
  const otherOfficeId = server.addOffice('Katni');

  function addDriver(regNo: string, officeId = server.officeId) {
    const vehicleId = randomUUID();
    addVehicle(server.getContext(), vehicleId, { regNo, type: 'Jeep', officeId });
    const user = server.addUser(['driver'], { vehicleId, officeId });
    const buildReport = (fields = {}) => ({
      clientId: randomUUID(),
      vehicleId,
      issueType: 'engine',
      description: 'Engine overheated',
      odometer: 84312,
      lat: 23.28,
      lng: 79.66,
      ...fields,
    });
    return {
      ...user,
      vehicleId,
      buildReport,
      getVehicle: async () => (await user.get(`/vehicles/${vehicleId}`).expect(200)).body,
      reportBreakdown: async (fields = {}) => (await user.post('/breakdowns', buildReport(fields)).expect(201)).body,
    };
  }

  return {
    server,
    otherOfficeId,
    addDriver,
    driver: addDriver('MP 20 HB 4821'),
    otherDriver: addDriver('MP 20 CA 7315'),
    official: server.addUser(['official']),
    otherOfficial: server.addUser(['official'], { officeId: otherOfficeId }),
    statewideOfficial: server.addUser(['official'], { officeId: otherOfficeId, hasStatewideScope: true }),
    admin: server.addUser(['admin']),
  };
}
