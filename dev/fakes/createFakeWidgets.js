/** `snapshots` holds every published snapshot, oldest first. */
export function createFakeWidgets() {
  const snapshots = [];
  return {
    snapshots,
    async publish(snapshot) {
      snapshots.push(snapshot);
    },
  };
}
