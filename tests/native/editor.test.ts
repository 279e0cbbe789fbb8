import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { appModule, beginLog, serveThisFile, untilStatus } from './app';
import { isIos } from './fakes/phone';
import { show } from './screen';

// On iOS the calendar is a view; on Android it is a dialog that is opened with a call.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const server = serveThisFile();
let account, logId, app, library;

const formNow = () => account.openLogs.form(logId);

function Editor() {
  const { createElement: element } = jest.requireActual('react');
  const { NavigationContainer } = jest.requireActual('@react-navigation/native');
  const { Navigator, Screen } = jest.requireActual('@react-navigation/native-stack').createNativeStackNavigator();
  const screenOf = (name) => appModule(`screens/logs/editor/${name}Screen`)[`${name}Screen`];
  return element(
    NavigationContainer,
    { initialState: { routes: [{ name: 'Tabs' }, { name: 'LogEditor', params: { logId } }] } },
    element(
      Navigator,
      { screenOptions: { headerShown: false } },
      element(Screen, { name: 'Tabs' }, () => null),
      ...['LogEditor', 'EmployeePicker'].map((name) => element(Screen, { name, component: screenOf(name) })),
    ),
  );
}

async function type(label, text) {
  const input = await app.eventually(() => app.screen.getByLabelText(label));
  await library.act(async () => library.fireEvent.changeText(input, text));
  return input;
}

async function typeOnPad(label, text) {
  expect((await type(label, text)).props.keyboardType).toBe('decimal-pad');
}

async function answerCalendar(type, date) {
  await app.tap(/^Date, /);
  const { onChange } = isIos
    ? app.screen.UNSAFE_getByType('DateTimePicker').props
    : jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid.open.mock.lastCall[0];
  await library.act(async () => onChange({ type }, date));
  if (isIos) await app.tap(type === 'set' ? /^Use / : 'Close');
}

beforeEach(async () => {
  account = await server.signIn();
  ({ logId } = await beginLog(account));
  app = show(account, Editor);
  library = jest.requireActual('@testing-library/react-native/pure');
});

afterEach(() => app.close());

test("the system's calendar sets the local day, and dismissing it changes nothing", async () => {
  await answerCalendar('set', new Date(2026, 11, 31, 23, 59));
  expect(formNow().date).toBe('2026-12-31');
  await answerCalendar('dismissed', new Date(2026, 5, 1));
  expect(formNow().date).toBe('2026-12-31');
});

test('a log is written, its numbers on the decimal pad, and submitted', async () => {
  await library.act(() => account.roster.save({ name: 'Ana Ruiz', active: true }));
  await app.tap('Day before');
  await app.tap('Crew', 'tab');
  await app.tap('Add from roster');
  await app.tap('Ana Ruiz', 'checkbox');
  await app.tap('Add 1 person');
  await typeOnPad('Start, Ana Ruiz', '2200');
  await typeOnPad('End, Ana Ruiz', '6,30');
  await app.tap('Minerals', 'tab');
  await app.tap('Add mineral');
  await type('Mineral', 'Coal');
  await typeOnPad('Quantity, Coal', '1,5');
  await app.tap('Issues', 'tab');
  await app.see('Issue 1');

  await app.tap('Submit');
  await app.see('1.5 t');
  const onSheet = () => app.screen.getAllByRole('button', { name: 'Submit' }).at(-1);
  await app.eventually(() => expect(onSheet().props.accessibilityState.disabled).toBeFalsy());
  await library.act(async () => library.fireEvent.press(onSheet()));
  await library.act(() => untilStatus(account, logId, 'submitted'));
  expect(JSON.parse(await server.get(`/logs/${logId}`))).toMatchObject({
    crew: [{ start: '22:00', end: '06:30', hours: 8.5 }],
    minerals: [{ mineral: 'Coal', quantity: 1.5 }],
  });
});
