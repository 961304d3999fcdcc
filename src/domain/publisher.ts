import { z } from 'zod';

/** The company that the privacy policy and the terms name. */
export const publisherSchema = z.object({
  name: z.string().min(1),
  address: z.string().min(1),
  email: z.email(),
});

export type Publisher = z.infer<typeof publisherSchema>;
