/** Fewer than a long text has at any width, so that "Read more" always reveals more. */
export const COLLAPSED_LINE_COUNT = 15;
const MAX_UNCOLLAPSED_LENGTH = 1500;
const MAX_UNCOLLAPSED_LINE_COUNT = 40;

/** Whether `text` would fill several screens, so that its bubble shows only the start. */
export function isLongText(text: string): boolean {
  return (
    text.length > MAX_UNCOLLAPSED_LENGTH || text.split('\n').length > MAX_UNCOLLAPSED_LINE_COUNT
  );
}
