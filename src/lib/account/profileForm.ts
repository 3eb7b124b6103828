import * as z from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const profileFormSchema = z.object({
  displayName: z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH),
  /** A newly picked photo; null removes the current one and undefined keeps it. */
  photoUri: z.string().nullish(),
});

export type ProfileFormValues = z.infer<typeof profileFormSchema>;
