/** A value that a test pushes to listeners, in place of a Firestore listener. */
export function createFeed(initialValue?) {
  const observers = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    getListenerCount: () => observers.size,
    push(newValue) {
      value = newValue;
      for (const observer of [...observers]) observer.onValue(value);
    },
    fail() {
      for (const observer of [...observers]) observer.onError?.();
    },
    /** Like Firestore, delivers the current value asynchronously. */
    watch(observer) {
      observers.add(observer);
      Promise.resolve().then(() => {
        if (observers.has(observer) && value !== undefined) {
          observer.onValue(value);
        }
      });
      return () => observers.delete(observer);
    },
  };
}
