import { expect, it } from 'vitest';
import { MAX_BYTES_PER_USER, UploadBudget } from './upload-budget';

function createBudgetUsedBy(userIds: string[]) {
  const budget = new UploadBudget();
  const [releaseFirst] = userIds.map((userId) => budget.reserveBytes(userId, MAX_BYTES_PER_USER));
  return { budget, releaseFirst };
}

it('refuses an upload of a user who is at the limit', () => {
  const { budget } = createBudgetUsedBy(['alex']);

  expect(() => budget.reserveBytes('alex', 1)).toThrow('bytes per user');
});

it("accepts another user's upload meanwhile", () => {
  const { budget } = createBudgetUsedBy(['alex']);

  expect(() => budget.reserveBytes('maya', 1)).not.toThrow();
});

it('refuses every user when the total is at the limit', () => {
  const { budget } = createBudgetUsedBy(['alex', 'jonas', 'omar', 'priya']);

  expect(() => budget.reserveBytes('maya', 1)).toThrow('in total');
});

it('accepts an upload after an earlier one has ended', () => {
  const { budget, releaseFirst } = createBudgetUsedBy(['alex', 'jonas', 'omar', 'priya']);

  releaseFirst();

  expect(() => budget.reserveBytes('alex', MAX_BYTES_PER_USER)).not.toThrow();
});
