import type { HttpClient } from './client';
import type { components } from './schema';

type ConsentRequest = components['schemas']['ConsentRequest'];

/** Repeating a request with the same `id` records nothing new. */
export async function recordConsent(client: HttpClient, consent: ConsentRequest): Promise<void> {
  await client.post('/consents', consent);
}
