import type { AxiosResponse } from 'axios';

import { ApiError } from '@/services/api/errors';

import { createRequestFailureReporter } from './requestFailureReporter';

function getReportedMessages(...errors: ApiError[]): string[] {
  const reportError = jest.fn();
  errors.forEach(createRequestFailureReporter({ reportError, setClientId: jest.fn() }));
  return reportError.mock.calls.map(([error]: [Error]) => error.message);
}

const buildTimeout = (path: string) => new ApiError('GET', path, { code: 'ETIMEDOUT' });

test('reports a repeated failure once for each route', () => {
  const errors = ['/funds', '/funds', '/orders/{id}'].map(buildTimeout);

  expect(getReportedMessages(...errors)).toEqual([
    'GET /funds failed: TIMEOUT',
    'GET /orders/{id} failed: TIMEOUT',
  ]);
});

test('does not report a refusal', () => {
  const data = { code: 'WRONG_CODE', message: 'That code is not right.' };
  const response = { status: 422, data, headers: {} } as AxiosResponse;

  expect(getReportedMessages(new ApiError('POST', '/auth/verify', { response }))).toEqual([]);
});
