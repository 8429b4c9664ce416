import { createFakeLinkFunctions } from '../fakes/fakeLinkFunctions';
import { createTestServices } from './testServices';

/** Like `createTestServices`, signed in by default, with the sharing functions as `functions` mocks. */
export function createSharingServices(options = {}) {
  const functions = createFakeLinkFunctions(() => services.server);
  const services = createTestServices({ tier: 'free', functions, ...options });
  return Object.assign(services, { functions });
}
