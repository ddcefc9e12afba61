const {spawnSync} = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

// Jest cannot import an .mjs file, so the check runs in a child process.
const CHECK_SOURCE = `
  import {checkWorklets} from './worklets.mjs';
  try {
    console.log(checkWorklets([process.argv[1]]));
  } catch (error) {
    console.log(error.message);
  }
`;

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'worklets-'));
  fs.writeFileSync(
    path.join(directory, 'math.js'),
    `export function double(x) { 'worklet'; return x * 2; }
     export function halve(x) { return x / 2; }`,
  );
});

afterEach(() => fs.rmSync(directory, {recursive: true}));

function checkSource(source) {
  const filePath = path.join(directory, 'source.js');
  fs.writeFileSync(filePath, source);
  return spawnSync(
    process.execPath,
    ['--input-type=module', '--eval', CHECK_SOURCE, filePath],
    {cwd: __dirname, encoding: 'utf8'},
  ).stdout;
}

test('accepts a call of an imported worklet', () => {
  const output = checkSource(
    `import {double} from './math'; useDerivedValue(() => double(1));`,
  );

  expect(output).toBe('1 worklets\n');
});

test('rejects a call of an imported non-worklet function', () => {
  const output = checkSource(
    `import {halve} from './math'; useDerivedValue(() => halve(1));`,
  );

  expect(output).toContain('source.js:1: halve is not a worklet');
});

test('rejects a call of a component prop', () => {
  const output = checkSource(
    `function Wheel({onChange}) { return () => { 'worklet'; onChange(); }; }`,
  );

  expect(output).toContain('onChange is not a worklet');
});

test('rejects a call of a worklet defined later', () => {
  const output = checkSource(`
    function caller() { 'worklet'; callee(); }
    function callee() { 'worklet'; }
  `);

  expect(output).toContain('callee must be defined before');
});
