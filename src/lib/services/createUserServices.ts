import { combineUserServices } from './combineUserServices';
import type { UserContext, UserService } from './types';

export type UserServices = ReturnType<typeof createUserServices>;

export function createUserServices(context: UserContext) {
  // Listed in load order: a service comes after those that it depends on.
  const services = {} satisfies Record<string, UserService>;

  return {
    ...services,
    storage: context.storage,
    lifecycle: combineUserServices(Object.values(services)),
  };
}
