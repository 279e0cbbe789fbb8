import { afterEach, describe, expect, jest, test } from '@jest/globals';

import { appModule } from './app';
import { isIos } from './fakes/phone';
import { show } from './screen';

let app;
afterEach(() => app.close());

const element = (...parts) => jest.requireActual('react').createElement(...parts);
const part = (name, props, ...children) => element(appModule(`components/${name}`)[name], props, ...children);
const library = () => jest.requireActual('@testing-library/react-native/pure');

/** A finger lifts at that time and place. */
function lift(control, timestamp, pageX = 200, pageY = 600) {
  return library().act(async () => library().fireEvent.press(control, { nativeEvent: { timestamp, pageX, pageY } }));
}

describe('a double tap', () => {
  let pressed;
  const named = (name) => app.screen.getByRole('button', { name });

  function showButtons() {
    pressed = [];
    const button = (label, stepper) =>
      part('Button', { key: label, label, stepper, onPress: () => pressed.push(label) });
    app = show(undefined, () => [button('Add'), button('Remove'), button('+15', true), button('+1', true)]);
  }

  test.each([120, 250, 390])('acts once when its second tap comes after %i ms', async (gap) => {
    showButtons();
    await lift(named('Add'), 5000);
    await lift(named('Remove'), 5000 + gap, 210, 612);
    await lift(named('Add'), 9000);
    await lift(named('Add'), 9000 + gap);
    expect(pressed).toEqual(['Add', 'Add']);
  });

  test('is not two quick taps in different places, nor two unhurried ones in the same', async () => {
    showButtons();
    await lift(named('Add'), 5000);
    await lift(named('Remove'), 5100, 200, 660);
    await lift(named('Remove'), 5600, 200, 660);
    expect(pressed).toEqual(['Add', 'Remove', 'Remove']);
  });

  test('counts twice on a stepper, but not on one that came under the finger', async () => {
    showButtons();
    for (const time of [5000, 5120, 5240]) await lift(named('+15'), time);
    await lift(named('+1'), 5360);
    expect(pressed).toEqual(['+15', '+15', '+15']);
  });

  test('is never what a screen reader does', async () => {
    showButtons();
    for (const name of ['Add', 'Remove']) library().fireEvent.press(named(name), { timeStamp: 5000, nativeEvent: {} });
    expect(pressed).toEqual(['Add', 'Remove']);
  });

  test('on a field does not press the button that the keyboard lifts over it', async () => {
    const onPress = jest.fn();
    app = show(undefined, () =>
      part(
        'Page',
        { title: 'Log', footer: part('Button', { label: 'Submit', onPress }) },
        part('TextField', { label: 'Notes' }),
      ),
    );
    await lift(app.screen.getByLabelText('Notes'), 5000);
    await lift(named('Submit'), 5250);
    expect(onPress).not.toHaveBeenCalled();
  });

  test('leaves the cursor where its first tap put it, unless both taps were on that field', async () => {
    const { TextInput } = jest.requireActual('react-native');
    const mineral = { focus: jest.fn() };
    const { State } = TextInput;
    TextInput.State = { ...State, currentlyFocusedInput: () => mineral };
    app = show(undefined, () => [
      part('Button', { key: 1, label: 'Add mineral', onPress() {} }),
      part('TextField', { key: 2, label: 'Quantity' }),
    ]);
    async function tapQuantity(time) {
      library().fireEvent(app.screen.getByLabelText('Quantity'), 'pressIn');
      await lift(app.screen.getByLabelText('Quantity'), time);
      await new Promise((resolve) => setTimeout(resolve));
    }

    await lift(named('Add mineral'), 20_000);
    await tapQuantity(20_200);
    expect(mineral.focus).toHaveBeenCalledTimes(1);
    await tapQuantity(22_000);
    await tapQuantity(22_200);
    expect(mineral.focus).toHaveBeenCalledTimes(1);
    TextInput.State = State;
  });
});

describe.each(['Page', 'Sheet'])('a %s', (name) => {
  const WINDOW = 844;
  const KEYBOARD = 300;
  // Android measures a closed keyboard against the window without its system bars.
  const SYSTEM_BARS = 72;

  function announce(change, covered) {
    const { DeviceEventEmitter } = jest.requireActual('react-native');
    const event = { endCoordinates: { screenX: 0, screenY: WINDOW - covered, width: 390, height: covered } };
    return library().act(async () => {
      if (isIos) DeviceEventEmitter.emit(`keyboardWill${change}`, event);
      DeviceEventEmitter.emit(`keyboardDid${change}`, event);
    });
  }

  test('makes room for the keyboard, and leaves no band once it has closed', async () => {
    const { KeyboardAvoidingView, StyleSheet } = jest.requireActual('react-native');
    app = show(undefined, () => part(name, { title: 'Log', onClose() {} }));
    const frame = () => app.screen.UNSAFE_getByType(KeyboardAvoidingView).children[0];
    const room = () => StyleSheet.flatten(frame().props.style).paddingBottom;
    const layout = { x: 0, y: 0, width: 390, height: WINDOW };
    await library().act(() => frame().props.onLayout({ persist() {}, nativeEvent: { layout } }));

    for (let opening = 0; opening < 2; opening += 1) {
      await announce('Show', KEYBOARD);
      expect(room()).toBe(KEYBOARD);
      await announce('Hide', isIos ? 0 : SYSTEM_BARS);
      expect(room()).toBe(0);
    }
  });
});

test('a sheet turns with the phone', () => {
  app = show(undefined, () => part('Sheet', { title: 'Video', onClose() {} }));
  const { supportedOrientations } = app.screen.UNSAFE_getByType(jest.requireActual('react-native').Modal).props;
  expect(supportedOrientations).toEqual(expect.arrayContaining(['portrait', 'landscape']));
});
