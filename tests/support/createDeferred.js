/** Returns a pending `promise` and its `resolve`, to hold an operation in flight. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}
