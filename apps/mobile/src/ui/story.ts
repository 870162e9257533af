import type { ReactElement } from 'react';

/** One state of a view. Each named export of a `*.stories.tsx` file is a story. */
export type Story = () => ReactElement;

/** The current time in screenshots, whose time zone is UTC and whose locale is en-GB. */
export const STORY_TIME_MS = Date.parse('2026-06-12T09:41:00Z');

/** The handler for an event that has no effect in a story. */
export function ignoreEvent(): void {}
