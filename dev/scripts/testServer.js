import {getDatabaseUrl} from './environment.js';
import {runServerProgram} from './serverEnvironment.js';

// The tests create their own databases, so the development database need not exist.
process.exitCode = runServerProgram(['pytest', ...process.argv.slice(2)], {
  DATABASE_URL: getDatabaseUrl('postgres'),
  // Without cached bytecode, each process that a test starts compiles every package again.
  PYTHONDONTWRITEBYTECODE: '',
});
