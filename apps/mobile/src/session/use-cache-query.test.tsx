import { act, renderHook, waitFor } from '@testing-library/react-native';
import { getDefaultStore } from 'jotai';
import { createFakeServices } from '../../test/fake-services';
import { mockAccount } from '../../test/mock-account';
import { openSession } from '../../test/render-app';
import { sessionAtom } from './session-atoms';
import { useCacheQuery } from './use-cache-query';

jest.mock('./log-unexpected-error');

const BIO_QUERY = {
  readData: async ({ account }) => (await account.getCurrentUser()).bio,
  eventTypes: ['currentUserChanged'],
};

let session;

beforeEach(async () => {
  mockAccount({ user: { bio: 'First bio' } });
  session = await openSession(createFakeServices());
  getDefaultStore().set(sessionAtom, session);
});
afterEach(() => session.close());

it('reads the data again after one of its events', async () => {
  const { result } = renderHook(() => useCacheQuery(BIO_QUERY));
  await waitFor(() => expect(result.current.data).toBe('First bio'));

  await act(() => session.account.updateCurrentUser({ bio: 'Second bio' }));

  await waitFor(() => expect(result.current.data).toBe('Second bio'));
});

it('ignores the late result of a replaced query', async () => {
  let resolveSlowRead;
  const slowRead = new Promise((resolve) => (resolveSlowRead = resolve));
  const { result, rerender } = renderHook(useCacheQuery, {
    initialProps: { readData: () => slowRead, eventTypes: [] },
  });
  rerender(BIO_QUERY);
  await waitFor(() => expect(result.current.isLoading).toBe(false));

  await act(async () => resolveSlowRead('Late result'));

  expect(result.current.data).toBe('First bio');
});

it('recovers from a failed read on retry', async () => {
  const readData = jest.fn(BIO_QUERY.readData).mockRejectedValueOnce(new Error('Disk I/O error'));
  const query = { readData, eventTypes: [] };
  const { result } = renderHook(() => useCacheQuery(query));
  await waitFor(() => expect(result.current.hasFailed).toBe(true));

  act(() => result.current.retryQuery());

  await waitFor(() =>
    expect(result.current).toMatchObject({ data: 'First bio', hasFailed: false }),
  );
});
