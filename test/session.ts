import { createAppServices } from '@/services/appServices';

import type { Phone } from './phone';

/** Starts the app's services on `phone` without rendering, and returns the open user session. */
export async function openSession(phone: Phone) {
  const { sessionManager } = createAppServices(phone);
  await sessionManager.restoreSession();
  const state = sessionManager.state.getState();
  if (state.status !== 'signedIn') {
    throw new Error(`Expected the status signedIn, received ${state.status}`);
  }
  return { ...state.userSession, sessionManager };
}
