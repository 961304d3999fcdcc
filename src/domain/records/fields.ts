import { z } from 'zod';

export const idSchema = z.string().regex(/^[A-Za-z0-9_-]{1,100}$/);

export const instantSchema = z.iso.datetime();

/** The name of an encrypted photo file, and its path in the MediaStore. */
export const photoPathSchema = z.string().regex(/^[A-Za-z0-9_-]{1,100}\.jpg$/);

/** Counts code points, so that an emoji is one character rather than two UTF-16 units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `must be at most ${maxLength} characters`,
    );
}
