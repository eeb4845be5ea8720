import type { AppServices } from '@/services/appServices';
import { createNativeServices } from '@/services/createNativeServices';

/** The production services, with a fake in place of each one that is not configured. */
export function createPhoneServices(): AppServices {
  return createNativeServices();
}
