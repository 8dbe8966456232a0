import { redactError } from '../utils/redactError';

/** Makes uncaught errors reach the log and the OS crash report without their messages. */
export function installErrorRedaction(): void {
  const reportError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
}
