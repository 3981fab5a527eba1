import { randomUUID } from 'node:crypto';
import { startTestServer, type TestUser } from './test-server.ts';

/** Starts an office with one employee, their approver, and a half-day type with a quota of 10. */
export async function startLeaveOffice(environment = {}) {
  const server = await startTestServer(environment);
  const admin = server.addUser(['admin']);
  const approver = server.addUser(['employee', 'official']);
  const employee = server.addUser(['employee'], { approverId: approver.id });

  async function addLeaveType(fields = {}): Promise<string> {
    const body = { clientId: randomUUID(), name: 'Casual leave', annualQuota: 10, allowHalfDay: true, ...fields };
    return (await admin.post('/admin/leave-types', body).expect(201)).body.id;
  }
  const leaveTypeId = await addLeaveType();

  function sendApplication(startDate: string, endDate: string, fields = {}, user: TestUser = employee) {
    const body = { clientId: randomUUID(), leaveTypeId, startDate, endDate, reason: 'Family function', ...fields };
    return user.post('/leave-requests', body);
  }

  async function applyForLeave(...parameters: Parameters<typeof sendApplication>) {
    return (await sendApplication(...parameters).expect(201)).body;
  }

  return {
    server,
    admin,
    approver,
    employee,
    leaveTypeId,
    addLeaveType,
    sendApplication,
    applyForLeave,
    async takeLeave(...parameters: Parameters<typeof sendApplication>) {
      const { id } = await applyForLeave(...parameters);
      return (await approver.post(`/leave-requests/${id}/approve`).expect(200)).body;
    },
    async addHoliday(date: string, fields = {}) {
      const body = { clientId: randomUUID(), date, name: 'Festival', ...fields };
      return (await admin.post('/admin/holidays', body).expect(201)).body;
    },
    setBalance: (fields = {}) =>
      admin.put('/admin/leave-balances', { userId: employee.id, leaveTypeId, year: 2027, ...fields }),
    getRequest: async (id: string) => (await employee.get(`/leave-requests/${id}`).expect(200)).body,
    getBalance: async (year = 2027) => (await employee.get(`/leave-balances?year=${year}`).expect(200)).body.items[0],
  };
}
