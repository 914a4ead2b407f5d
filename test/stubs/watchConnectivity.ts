import { EventEmitter } from 'node:events';

/** Stands in for react-native-watch-connectivity. */
export function createWatchConnectivityStub() {
  const events = new EventEmitter();

  const stub = {
    events,
    isReachable: true,
    deliveredMessages: [],
    getIsPaired: async () => true,
    getIsWatchAppInstalled: async () => false,
    getReachability: async () => stub.isReachable,

    watchEvents: {
      on(eventName, listener) {
        events.on(eventName, listener);
        return () => events.off(eventName, listener);
      },
    },

    sendMessage(message, _onReply, onError = console.warn) {
      if (stub.isReachable) stub.deliveredMessages.push(message);
      else onError(new Error('WatchConnectivity session on paired device is not reachable.'));
    },
  };
  return stub;
}
