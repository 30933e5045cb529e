/** Runs asynchronous tasks one at a time, in the order of submission. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  /** A rejection reaches the caller and does not affect later tasks. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
