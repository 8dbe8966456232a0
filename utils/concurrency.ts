export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs its tasks one at a time, in call order. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    // The caller receives the rejection through result; later tasks still run.
    lastTask = result.catch(() => undefined);
    return result;
  };
}

/** Returns beginRequest. Its result, isLatest, is true until beginRequest is called again. */
export function createRequestSequence(): () => () => boolean {
  let latestRequestId = 0;
  return () => {
    latestRequestId += 1;
    const requestId = latestRequestId;
    return () => requestId === latestRequestId;
  };
}

/** Rejects after timeoutMs. The work behind promise is not cancelled. */
export function rejectAfterTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`timeout after ${timeoutMs} ms`)), timeoutMs);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
