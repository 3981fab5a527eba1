export const TEST_PASSWORD = 'kshetra-demo';

/** The demo accounts. All of them are fictional and share `TEST_PASSWORD`. */
export const TEST_LOGINS = {
  employee: { code: 'DGM-10512', name: 'Rohit Sahu', description: 'Employee' },
  newEmployee: { code: 'DGM-10988', name: 'Pooja Tiwari', description: 'Employee with no records' },
  official: { code: 'DGM-10427', name: 'Anjali Verma', description: 'Official, Jabalpur' },
  driver: { code: 'DGM-20114', name: 'रमेश यादव', description: 'Driver only' },
  operator: { code: 'DGM-30231', name: 'Sunil Markam', description: 'Checkpost operator' },
  statewideOfficial: { code: 'DGM-10003', name: 'Rajesh Shrivastava', description: 'Official, statewide' },
  otherOfficial: { code: 'DGM-10655', name: 'Farah Qureshi', description: 'Official, Katni' },
  admin: { code: 'DGM-10001', name: 'Neha Saxena', description: 'Administrator' },
};

export type TestLoginName = keyof typeof TEST_LOGINS;
