import type { UserContext } from '../context';

export class UploadQueue {
  constructor(readonly context: UserContext) {}

  close(): void {}
}
