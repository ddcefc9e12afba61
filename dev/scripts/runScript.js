/** A problem that the developer can fix. Its message is one line that says how. */
export class SetupError extends Error {}

export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
}
