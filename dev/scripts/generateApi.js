// Writes server/openapi.json and core's types. With --check, fails if either is out of date.
import {readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';

import generateTypes, {astToString, COMMENT_HEADER} from 'openapi-typescript';

import {ROOT_DIRECTORY} from './environment.js';
import {runScript, SetupError} from './runScript.js';
import {checkServerPackages, readServerProgram} from './serverEnvironment.js';

async function generateFiles() {
  const schema = await readServerProgram(['python', '-m', 'huelark.openapi']);
  const types = astToString(await generateTypes(JSON.parse(schema)));
  return {
    'server/openapi.json': schema,
    'packages/core/api/schema.d.ts': COMMENT_HEADER + types,
  };
}

await runScript(async () => {
  checkServerPackages();
  for (const [file, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    if (!process.argv.includes('--check')) {
      await writeFile(filePath, content);
    } else if ((await readFile(filePath, 'utf8')) !== content) {
      throw new SetupError(
        `${file} is out of date. Run \`npm run generate:api\`.`,
      );
    }
  }
});
