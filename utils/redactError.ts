const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Reduces an error to its class and stack frames, because a message can hold a date, a level or
 * an event title. An Error is changed in place, since React logs the instance that it caught.
 */
export function redactError(thrownValue: unknown): Error {
  if (!(thrownValue instanceof Error)) {
    return new Error();
  }
  const stackFrames = (thrownValue.stack ?? '')
    .replace(thrownValue.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  for (const propertyName of ['cause', ...Object.keys(thrownValue)]) {
    if (propertyName !== 'name') {
      Reflect.deleteProperty(thrownValue, propertyName);
    }
  }
  thrownValue.message = '';
  thrownValue.stack = [thrownValue.name, ...stackFrames].join('\n');
  return thrownValue;
}
