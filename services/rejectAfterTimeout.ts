import type { Clock } from '@/src/types/services';

export function rejectAfterTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  clock: Clock,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(
      () => reject(new Error(`Timed out: timeoutMs=${timeoutMs}`)),
      timeoutMs,
    );
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}
