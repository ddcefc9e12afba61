const ERROR_NAME_PATTERN = /^[A-Za-z]*(Error|Exception|Violation)$/;

// Words joined by underscores, such as `no_face` or `ERR_FILE_SYSTEM`.
const ERROR_CODE_PATTERN = /^[a-z]+(_[a-z]+)+$/i;

// A Hermes frame: "at save (address at /path/main.jsbundle:1:2045)".
const STACK_FRAME_PATTERN =
  /^\s+at ([\w$.<>?]+) \((?:.*[ /])?([\w.-]+\.(?:jsbundle|bundle|jsx?|tsx?)):(\d+):(\d+)\)$/;

/**
 * Builds an error that holds only the type, the code and the source positions of
 * `thrownValue`. The message is dropped whole: it can quote a photo path, a color
 * or feedback text, and no pattern recognizes free text.
 *
 * @param {unknown} thrownValue
 * @returns {Error}
 */
export function redactError(thrownValue) {
  const {name, code, message, stack} =
    thrownValue instanceof Error ? thrownValue : {};
  const errorName = matchesPattern(name, ERROR_NAME_PATTERN) ? name : 'Error';
  const summary = matchesPattern(code, ERROR_CODE_PATTERN)
    ? `${errorName} (${code})`
    : errorName;

  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...extractFrames(stack, message)].join('\n');
  return redactedError;
}

function matchesPattern(value, pattern) {
  return typeof value === 'string' && pattern.test(value);
}

function extractFrames(stack, message) {
  if (typeof stack !== 'string') {
    return [];
  }
  // The stack begins with the message, whose lines could resemble frames.
  return stack
    .replace(message, '')
    .split('\n')
    .map(line => STACK_FRAME_PATTERN.exec(line))
    .filter(Boolean)
    .map(
      ([, functionName, fileName, line, column]) =>
        `    at ${functionName} (${fileName}:${line}:${column})`,
    );
}
