import { jest } from '@jest/globals';

import { appModule } from './app';

const PATIENCE = { timeout: 30_000 };
const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 0, left: 0, right: 0, bottom: 0 } };

/** Draws one of the app's components for this account, with the React of the current launch. `close` it afterwards. */
export function show(account, component, props) {
  const { createElement: element } = jest.requireActual('react');
  const { SafeAreaProvider } = jest.requireActual('react-native-safe-area-context');
  const { AccountContext } = appModule('state/account');
  const { Overlays } = appModule('components/overlay/Overlays');
  const content = element(AccountContext, { value: account }, element(component, props), element(Overlays));
  return draw(element(SafeAreaProvider, { initialMetrics: METRICS }, content));
}

/** Draws the whole app, as the current launch has it. */
export function showApp() {
  const { createElement: element } = jest.requireActual('react');
  const { SafeAreaProvider } = jest.requireActual('react-native-safe-area-context');
  return draw(element(SafeAreaProvider, { initialMetrics: METRICS }, element(jest.requireActual('../../App').App)));
}

function draw(root) {
  const library = jest.requireActual('@testing-library/react-native/pure');
  const screen = library.render(root);
  const press = (control) => library.act(async () => library.fireEvent.press(control));
  return {
    screen,
    press,
    see: (text) => screen.findByText(text, {}, PATIENCE),
    eventually: (check) => library.waitFor(check, PATIENCE),
    async tap(name, role = 'button') {
      await press(await screen.findByRole(role, { name, disabled: false }, PATIENCE));
    },
    async type(label, text) {
      const input = await screen.findByLabelText(label, {}, PATIENCE);
      library.fireEvent.changeText(input, text);
    },
    close: () => library.cleanupAsync(),
  };
}
