const CLASS_NAME = /^[A-Z][A-Za-z]{0,50}(Error|Exception|Violation)$/;
// A Hermes frame: "    at save (address at index.android.bundle:1:5210)" or "    at map (native)".
const FRAME = /^ {4}at [\w$.<>?# ]+ \((native|[^@]+:\d+:\d+)\)$/;

/** An error's message may quote an email address or a weight, so this copy has only its class and its stack frames. */
export function anonymousError(thrown: unknown): Error {
  const { name = '', message = '', stack = '' }: Partial<Error> = thrown instanceof Error ? thrown : {};
  const safeName = CLASS_NAME.test(name) ? name : 'Error';
  const frames = String(stack)
    .replace(`: ${message}\n`, '\n')
    .split('\n')
    .filter((line) => FRAME.test(line));
  return Object.assign(new Error(safeName), { name: safeName, stack: [safeName, ...frames].join('\n') });
}
