const { argv, env } = process;

function loadConfig(command, nodeEnv, apiUrl) {
  process.argv = ['node', 'expo', command];
  process.env = { ...env, NODE_ENV: nodeEnv, KSHETRA_API_URL: apiUrl };
  jest.resetModules();
  return jest.requireActual('./app.config').default;
}

afterEach(() => Object.assign(process, { argv, env }));

it.each([undefined, '', 'http://kshetra.test', 'kshetra.test'])('refuses a release with the address %p', (apiUrl) => {
  expect(() => loadConfig('export:embed', 'production', apiUrl)).toThrow('KSHETRA_API_URL must be an https:// URL');
});

it.each([
  ['export:embed', 'production', 'https://kshetra.test'],
  ['export:embed', 'development', 'http://192.168.1.2:4000'],
  ['start', 'development', 'http://192.168.1.2:4000'],
  ['export', 'production', undefined],
])('accepts expo %s in %s with the address %p', (command, nodeEnv, apiUrl) => {
  expect(loadConfig(command, nodeEnv, apiUrl).extra.apiUrl).toBe(apiUrl);
});
