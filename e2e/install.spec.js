// INSTALL_FROM=git npm run test:e2e -- install
const {execFileSync, spawn, spawnSync} = require('node:child_process');
const {once} = require('node:events');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {pathToFileURL} = require('node:url');

const {createProject, expect, saved, test} = require('./support');

const root = path.join(__dirname, '..');
let folder, command;

// A test must not set the checkout's git hooks.
const env = {...process.env, HUSKY: '0'};
// Playwright cannot stop a call that blocks, so npm is given the limit too.
const timeout = 20 * 60_000;
const npm = (cwd, ...args) =>
  String(execFileSync('npm', args, {cwd, env, timeout, stdio: 'pipe'})).trim();
const run = (...args) =>
  spawnSync(command, args, {cwd: folder, encoding: 'utf8'});

test.describe.configure({mode: 'default'});

test.beforeAll(() => {
  test.setTimeout(timeout);
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'installed-'));
  const source =
    process.env.INSTALL_FROM === 'git'
      ? `git+${pathToFileURL(root)}`
      : `./${npm(root, 'pack', '--silent', '--pack-destination', folder)}`;
  const options = ['--global', '--prefix', folder, '--prefer-offline'];
  npm(folder, 'install', '--no-audit', ...options, source);
  command = path.join(folder, 'bin/crowd-capacity');
});
test.afterAll(() => fs.rmSync(folder, {recursive: true}));

test('the installed command analyses a file', () => {
  fs.copyFileSync(
    path.join(root, 'fixtures/cases/capacity/rectangle.json'),
    path.join(folder, 'my plan.json'),
  );
  const {stdout, status} = run('analyse', 'my plan.json');
  expect(JSON.parse(stdout).zones).toMatchObject([
    {usableM2: 1000, density: 1.5, safeCapacity: 2000},
  ]);
  expect(status).toBe(0);
});

test('the installed command explains a mistake', () => {
  expect(run('analyze')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage'),
  });
  expect(run('--port', 'http')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('must be a number'),
  });
});

test('the installed command serves the app on loopback', async ({page}) => {
  const server = spawn(command, ['--port', '0'], {cwd: folder});
  try {
    const [output] = await once(server.stdout, 'data');
    const [url, port] = String(output).match(/http:\/\/127\.0\.0\.1:(\d+)/);
    const missing = [];
    page.on(
      'response',
      response => response.ok() || missing.push(response.url()),
    );
    await page.goto(url);
    await createProject(page);
    await saved(page);
    expect(missing).toEqual([]);
    expect(run('--port', port).stderr).toContain('is in use');
  } finally {
    server.kill();
  }
});
