export class NewerVersionError extends Error {
  constructor(version, currentVersion) {
    super(`Stored version ${version} is newer than version ${currentVersion}`);
    this.name = 'NewerVersionError';
  }
}

const UNREADABLE = {state: undefined, isCorrupt: true};

function getCurrentVersion(format) {
  return format.migrations.length + 1;
}

export function serializeState(format, state) {
  return JSON.stringify({version: getCurrentVersion(format), state});
}

function parseEnvelope(text) {
  try {
    const {version, state} = JSON.parse(text);
    return Number.isInteger(version) && version >= 1 && state
      ? {version, state}
      : null;
  } catch {
    return null;
  }
}

function removeCorruptItems(format, storedState) {
  const state = {...storedState};
  let isCorrupt = false;
  for (const [listName, isItem] of Object.entries(format.lists ?? {})) {
    const items = storedState[listName];
    state[listName] = Array.isArray(items) ? items.filter(isItem) : [];
    isCorrupt ||= state[listName].length !== items?.length;
  }
  return {state, isCorrupt};
}

/**
 * Parses and migrates stored text. `state` holds whatever is intact, or is undefined.
 *
 * @returns {{state: object | undefined, isCorrupt: boolean}}
 * @throws {NewerVersionError} If a later release wrote `text`.
 */
export function deserializeState(format, text) {
  const envelope = parseEnvelope(text);
  if (!envelope) {
    return UNREADABLE;
  }
  if (envelope.version > getCurrentVersion(format)) {
    throw new NewerVersionError(envelope.version, getCurrentVersion(format));
  }

  const state = format.migrations
    .slice(envelope.version - 1)
    .reduce((olderState, migrate) => migrate(olderState), envelope.state);
  return format.isValid?.(state) === false
    ? UNREADABLE
    : removeCorruptItems(format, state);
}
