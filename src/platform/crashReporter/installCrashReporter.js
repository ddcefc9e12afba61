import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import {redactError} from './redactError';

/**
 * Routes uncaught errors and unhandled rejections to Crashlytics, redacted.
 * Reports are dropped in development and in a build without Firebase service files.
 *
 * @returns {{recordError: (error: unknown) => void}} The reporter for handled errors.
 */
export function installCrashReporter() {
  if (__DEV__ || getApps().length === 0) {
    return {recordError() {}};
  }

  // This call installs the library's global handler, which reports an error's
  // message verbatim, marks every error as fatal and terminates the app.
  const crashlytics = getCrashlytics();
  const reportFatalError = ErrorUtils.getGlobalHandler();

  function recordNonFatalError(error) {
    recordError(crashlytics, redactError(error));
  }

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) {
      reportFatalError(redactError(error), true);
    } else {
      recordNonFatalError(error);
    }
  });

  // The library tracks rejections of the `promise` package, which Hermes does not use.
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_rejectionId, reason) => recordNonFatalError(reason),
  });

  return {recordError: recordNonFatalError};
}
