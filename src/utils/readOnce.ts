/** Keeps each reading by its input's identity. For objects that are never changed in place. */
export function readOnce<Input extends object, Output>(read: (input: Input) => Output): (input: Input) => Output {
  const readings = new WeakMap<Input, Output>();
  return (input) => {
    const reading = readings.get(input) ?? read(input);
    readings.set(input, reading);
    return reading;
  };
}
