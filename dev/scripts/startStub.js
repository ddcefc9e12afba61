import {CLIENTS, STUB_API} from './processes.js';
import {runProcesses} from './runProcesses.js';
import {runScript} from './runScript.js';

await runScript(() => runProcesses([...CLIENTS, STUB_API]));
