import { array, constantFrom, nat, oneof, record, sample, uint8Array } from 'fast-check';

/** Delimiters of text protocols, and input that makes a parser backtrack. */
const FRAGMENTS = [
  ...' \t\0"\\<>;,=:@%/-[a19é',
  '\r\n',
  '\r\n ',
  '\n',
  'a ',
  'a,',
  ';a',
  '4294967296',
  '',
];
const REPEAT_COUNTS = [1, 1, 1, 1, 2, 20, 400, 3000];

const editArbitrary = record({
  offset: nat(),
  deletedCount: constantFrom(0, 0, 1, 1, 8, 60),
  fragment: oneof(constantFrom(...FRAGMENTS), uint8Array({ minLength: 1, maxLength: 2 })),
  repeatCount: constantFrom(...REPEAT_COUNTS),
});

function applyEdit(data: Buffer, { offset, deletedCount, fragment, repeatCount }) {
  const index = offset % (data.length + 1);
  const insertions = Array(repeatCount).fill(Buffer.from(fragment));
  return Buffer.concat([
    data.subarray(0, index),
    ...insertions,
    data.subarray(index + deletedCount),
  ]);
}

/** Returns functions that each make one to three edits. The same `seed` gives the same edits. */
export function generateMutations(seed: number, mutationCount: number) {
  const editLists = sample(array(editArbitrary, { minLength: 1, maxLength: 3 }), {
    seed,
    numRuns: mutationCount,
    unbiased: true,
  });
  return editLists.map((edits) => (data: Buffer) => edits.reduce(applyEdit, data));
}
