import * as z from 'zod';

import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from './limits';
import { SPORTS, VISIBILITIES } from './types';

export const routeFormSchema = z.object({
  name: z.string().trim().min(1).max(MAX_NAME_LENGTH),
  sport: z.enum(SPORTS),
  description: z.string().trim().max(MAX_DESCRIPTION_LENGTH),
  visibility: z.enum(VISIBILITIES),
  isPrivacyTrimEnabled: z.boolean(),
});

export type RouteFormValues = z.infer<typeof routeFormSchema>;

export function selectRouteFormValues(route: RouteFormValues): RouteFormValues {
  const { name, sport, description, visibility, isPrivacyTrimEnabled } = route;
  return { name, sport, description, visibility, isPrivacyTrimEnabled };
}
