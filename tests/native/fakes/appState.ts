import { phone } from './phone';

export default {
  get currentState() {
    return phone.appState;
  },
  addEventListener(_type, listener) {
    const listeners = phone.appStateListeners;
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
