import type { Device } from '@all-one/protocol';

export const CURRENT_DEVICE: Device = {
  id: 'de71ce00-0000-4000-8000-000000000001',
  name: 'iPhone 17',
  createdAt: '2026-03-02T18:20:00.000Z',
  lastActiveAt: '2026-06-12T09:35:00.000Z',
  isCurrent: true,
};

export const OTHER_DEVICE: Device = {
  id: 'de71ce00-0000-4000-8000-000000000002',
  name: 'Pixel 9',
  createdAt: '2026-01-17T08:05:00.000Z',
  lastActiveAt: '2026-06-12T06:41:00.000Z',
  isCurrent: false,
};
