import type { HttpClient } from './client';
import type { components } from './schema';

type DiaryUpload = components['schemas']['DiaryUploadRequest'];

export async function uploadDiary(client: HttpClient, upload: DiaryUpload): Promise<void> {
  await client.post('/diary/bulk', upload);
}
