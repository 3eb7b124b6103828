import * as z from 'zod';

const MAX_EMAIL_LENGTH = 254;
export const EMAIL_CODE_LENGTH = 6;

export const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email()),
});

/** Keeps the first digits of typed or pasted `text`, such as "481 502" or "Votre code : 481502". */
export function extractEmailCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, EMAIL_CODE_LENGTH);
}
