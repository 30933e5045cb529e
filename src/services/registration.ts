import { checkAccessCode, type Country, signUp } from '@/api/auth';
import { TERMS_VERSION } from '@/domain/legal';
import { deleteReservationId, getOrCreateReservationId } from '@/storage/reservationId';

import type { AppServices } from './appServices';

export interface AccessCode {
  code: string;
  country: Country;
}

/** Returns whether the server recognised `accessCode` and reserved one use of it. */
export async function reserveAccessCode(
  { dependencies, publicClient }: AppServices,
  accessCode: AccessCode,
): Promise<boolean> {
  const status = await checkAccessCode(publicClient, {
    ...accessCode,
    reservation_id: await getOrCreateReservationId(dependencies.storage),
  });
  return status === 'valid';
}

/** Signs up and starts the session. Repeating the call after a failure creates no second account. */
export async function createAccount(
  { dependencies, publicClient, sessionManager }: AppServices,
  registration: AccessCode & { email: string; password: string },
): Promise<void> {
  const tokens = await signUp(publicClient, {
    ...registration,
    reservation_id: await getOrCreateReservationId(dependencies.storage),
    terms_version: TERMS_VERSION,
  });
  await sessionManager.startSession(tokens);
  await deleteReservationId(dependencies.storage);
}
