import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseBreak, parseTime } from '../../src/rules/values/clockTime';
import { SEEDED } from './support';

const two = (number) => String(number).padStart(2, '0');

describe('typed times', () => {
  test.each([
    ['22:00', '22:00'],
    ['2200', '22:00'],
    ['22.00', '22:00'],
    ['22,00', '22:00'],
    ['22h00', '22:00'],
    ['22 h 00', '22:00'],
    ['22h', '22:00'],
    ['22', '22:00'],
    ['2200 hrs', '22:00'],
    ['22:00:00', '22:00'],
    ['10pm', '22:00'],
    ['10 P.M.', '22:00'],
    ['10:15\u202fPM', '22:15'],
    ['12am', '00:00'],
    ['12pm', '12:00'],
    ['12:30 am', '00:30'],
    ['6:30', '06:30'],
    ['630', '06:30'],
    ['0630', '06:30'],
    ['030', '00:30'],
    ['6', '06:00'],
    ['0', '00:00'],
    ['24:00', '00:00'],
    [' 6 : 30 ', '06:30'],
    ['２２：００', '22:00'],
    ['٢٢:٣٠', '22:30'],
  ])('%j is %s', (typed, time) => expect(parseTime(typed)).toEqual({ value: time }));

  test.each(['25:00', '24:01', '6:60', '6:3', '6.5', '13pm', '0am', '63', '12345', '-6', 'noonish', '6:30-14:30'])(
    '%j is refused, with an example',
    (typed) => expect(parseTime(typed).error).toMatch(/Not a time.*06:30/),
  );

  test('an empty field asks for a time', () => expect(parseTime(' ').error).toMatch(/Enter a time/));

  test('every minute of the day reads the same in each way of writing it', () => {
    for (let minutes = 0; minutes < 1440; minutes++) {
      const [hour, minute] = [Math.floor(minutes / 60), two(minutes % 60)];
      const twelveHour = `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
      const spellings = ['', ':', '.', 'h'].flatMap((mark) => [hour + mark + minute, two(hour) + mark + minute]);
      for (const typed of [...spellings, twelveHour]) {
        expect(parseTime(typed).value, typed).toBe(`${two(hour)}:${minute}`);
      }
    }
  });

  test('any text gives a real time or a message', () => {
    const text = fc.string({ unit: fc.constantFrom(...'0123456789:. hapm'), maxLength: 8 });
    fc.assert(
      fc.property(text, (typed) => {
        const { value, error } = parseTime(typed);
        expect(value ?? error).toMatch(/^([01]\d|2[0-3]):[0-5]\d$|time/);
      }),
      SEEDED,
    );
  });
});

describe('typed breaks', () => {
  test.each([
    ['', 0],
    ['0', 0],
    ['30', 30],
    ['030', 30],
    ['30m', 30],
    ['45 Min.', 45],
    ['90 minutes', 90],
    ['1h', 60],
    ['1 hr', 60],
    ['1h30', 90],
    ['1:15', 75],
    ['0:30', 30],
    ['３０', 30],
  ])('%j is %i minutes', (typed, minutes) => expect(parseBreak(typed)).toEqual({ value: minutes }));

  test.each(['0.5', '1,5', '-30', 'lunch', '1:75'])('%j is refused', (typed) => {
    expect(parseBreak(typed).error).toMatch(/break in whole minutes/);
  });
});
