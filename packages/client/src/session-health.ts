import { type FailureCode, getFailureCode } from './errors';
import type { SessionEvents } from './events';

const PROBLEM_CODES = ['app_outdated', 'cache_full', 'cache_unreadable'] satisfies FailureCode[];

/** A failure that stops the whole session until the user resolves it. */
export type SessionProblem = (typeof PROBLEM_CODES)[number];

export class SessionHealth {
  private problem: SessionProblem | null = null;

  constructor(private readonly events: SessionEvents) {}

  getProblem(): SessionProblem | null {
    return this.problem;
  }

  /** Records `error` if it is a `SessionProblem`, and ignores it otherwise. */
  reportError(error: unknown): void {
    const problem = PROBLEM_CODES.find((code) => code === getFailureCode(error));
    if (problem) this.setProblem(problem);
  }

  /** Call after a complete sync, which needs both the server and a writable cache. */
  clearProblem(): void {
    this.setProblem(null);
  }

  private setProblem(problem: SessionProblem | null): void {
    if (problem === this.problem) return;
    this.problem = problem;
    this.events.emit('problemChanged');
  }
}
