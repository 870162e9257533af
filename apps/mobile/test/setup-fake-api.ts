import { fakeApi } from './fake-api';

beforeAll(() => fakeApi.listen({ onUnhandledRequest: 'error' }));
beforeEach(() => fakeApi.resetHandlers());
afterAll(() => fakeApi.close());
