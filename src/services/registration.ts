import { checkAccessCode, type Country, signUp } from '@/api/auth';
import { TERMS_VERSION } from '@/domain/legal';
import { deleteReservationId, getOrCreateReservationId } from '@/storage/reservationId';

import type { AppServices } from './appServices';

export interface AccessCode {
  code: string;
  country: Country;
}

export class UnrecognisedCodeError extends Error {}

/** Reserves one use of `accessCode`, or rejects with `UnrecognisedCodeError`. */
export async function reserveAccessCode(
  { dependencies, publicClient }: AppServices,
  accessCode: AccessCode,
): Promise<void> {
  const status = await checkAccessCode(publicClient, {
    ...accessCode,
    reservation_id: await getOrCreateReservationId(dependencies.storage),
  });
  if (status !== 'valid') {
    throw new UnrecognisedCodeError(`The access code has the status ${status}`);
  }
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
