import type { ApiError } from '@/services/api/errors';

import type { CrashReporter } from './deviceServices';

/**
 * Returns a listener that reports each kind of failed request once. A weak signal fails many
 * requests, and a report of several kilobytes for each would take the link from the client's orders.
 */
export function createRequestFailureReporter(crashReporter: CrashReporter) {
  const reportedMessages = new Set<string>();
  return ({ isRefusal, method, path, status, code }: ApiError): void => {
    const message = `${method} ${path} failed: ${status ?? code}`;
    // A refusal, such as a wrong code, is the server working as it should.
    if (isRefusal || reportedMessages.has(message)) return;
    reportedMessages.add(message);
    crashReporter.reportError(new Error(message));
  };
}
