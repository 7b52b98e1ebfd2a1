import * as z from 'zod';

/**
 * An array that is refused by its length, or at its first invalid element. `z.array` checks every element before the
 * length and keeps an issue for each, which takes seconds and gigabytes for a long invalid list.
 */
export function createListSchema<Element>(elementSchema: z.ZodType<Element>, maxLength: number): z.ZodType<Element[]> {
  return z.unknown().transform((input, context) => {
    const elements: Element[] = [];
    const isBounded = Array.isArray(input) && input.length <= maxLength;
    for (const element of isBounded ? input : []) {
      const result = elementSchema.safeParse(element);
      if (!result.success) break;
      elements.push(result.data);
    }
    if (!isBounded || elements.length < input.length)
      context.addIssue(`input must be an array of at most ${maxLength} valid elements`);
    return elements;
  });
}
