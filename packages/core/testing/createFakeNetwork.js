/** Returns a network service that a test switches with `setIsOnline`. */
export function createFakeNetwork(initialIsOnline = true) {
  const listeners = new Set();
  const network = {
    isOnline: initialIsOnline,
    subscribe(listener) {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
    setIsOnline(isOnline) {
      network.isOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
  return network;
}
