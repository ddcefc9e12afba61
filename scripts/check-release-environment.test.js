const {spawnSync} = require('node:child_process');
const path = require('node:path');

const SCRIPT_PATH = path.join(__dirname, 'check-release-environment.mjs');

function runCheck(environment) {
  return spawnSync(process.execPath, [SCRIPT_PATH, 'huelark.example'], {
    env: {EXPO_NO_DOTENV: '1', ...environment},
    encoding: 'utf8',
  });
}

test('fails without an API URL', () => {
  const {status, stderr} = runCheck({});

  expect(status).toBe(1);
  expect(stderr).toContain('EXPO_PUBLIC_API_URL must be set');
});

test.each([
  'http://huelark.example',
  'https://localhost:8000',
  'https://127.0.0.1',
  'huelark.example',
])('fails for the API URL %s', apiUrl => {
  const {status, stderr} = runCheck({EXPO_PUBLIC_API_URL: apiUrl});

  expect(status).toBe(1);
  expect(stderr).toContain(`received "${apiUrl}"`);
});

test('fails when shared links use a host that the app does not claim', () => {
  const {status, stderr} = runCheck({
    EXPO_PUBLIC_API_URL: 'https://other.example',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('the app claims "huelark.example"');
});

test('passes when the API host is the link host', () => {
  expect(
    runCheck({EXPO_PUBLIC_API_URL: 'https://huelark.example'}).status,
  ).toBe(0);
});

test('passes when the web URL has the link host and the API has another', () => {
  const {status} = runCheck({
    EXPO_PUBLIC_API_URL: 'https://api.huelark.example',
    EXPO_PUBLIC_WEB_URL: 'https://huelark.example',
  });

  expect(status).toBe(0);
});
