import type { HttpClient } from './client';
import type { components } from './schema';

type PlacementRequest = components['schemas']['Placement'];

export async function joinStudy(client: HttpClient, placement: PlacementRequest): Promise<void> {
  await client.post('/study/join', placement);
}

export async function withdrawFromStudy(client: HttpClient): Promise<void> {
  await client.post('/study/withdraw');
}
