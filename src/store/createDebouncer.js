/** Runs `task` once `delayMs` have passed since the last `schedule()`, or at once on `flush()`. */
export function createDebouncer(task, delayMs) {
  let timer = null;

  function cancel() {
    clearTimeout(timer);
    timer = null;
  }

  function flush() {
    if (timer === null) return;
    cancel();
    task();
  }

  function schedule() {
    cancel();
    timer = setTimeout(flush, delayMs);
  }

  return { schedule, flush, cancel };
}
