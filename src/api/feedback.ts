import type { HttpClient } from './client';
import type { components } from './schema';

type FeedbackRequest = components['schemas']['FeedbackRequest'];

/** Repeating a request with the same `id` stores nothing new. */
export async function submitFeedback(client: HttpClient, feedback: FeedbackRequest): Promise<void> {
  await client.post('/feedback', feedback);
}
