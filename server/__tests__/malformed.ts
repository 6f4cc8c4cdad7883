import fc from 'fast-check';

const AWKWARD_TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', '%', '\\', "'", '"', '__proto__', 'constructor', 'null', 'NaN', '😀'.repeat(90)],
  ...['-1', '1.5', '1e400', '2147483648', '9'.repeat(30), '0000-00-00', '2027-02-30', 'a & | !', 'x'.repeat(5000)],
  '00000000-0000-0000-0000-000000000000',
];
const AWKWARD_NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 8.64e15, 1e308, -1e308, 5e-324];

export const awkwardText = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD_TEXT), weight: 3 },
  fc.string({ unit: 'binary' }),
);

const awkwardValue = fc.oneof(
  awkwardText,
  fc.constantFrom(...AWKWARD_NUMBERS),
  fc.constantFrom(undefined, null, true, [], {}, [null], [[]], { '\0': 1 }),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The value with one part of it, at any depth, replaced. */
export function damaged(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value !== 'object' || value === null || Object.keys(value).length === 0) return awkwardValue;
  const withDamagedPart = Object.entries(value).map(([key, part]) =>
    damaged(part).map((bad) => Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: bad })),
  );
  return fc.oneof(awkwardValue, { arbitrary: fc.oneof(...withDamagedPart), weight: 9 });
}

const DEEP = `${'['.repeat(50_000)}${']'.repeat(50_000)}`;

/** Content types, each with a body that doesn't hold up. */
export const BROKEN_BODIES: [string, string | Buffer][] = [
  ['application/json', ''],
  ['application/json', '{"text": "cut sho'],
  ['application/json', '{"__proto__": {"role": "agent"}}'],
  [
    'application/json',
    `{"rows": [{"kind": "profile", "id": "profile", "data": {"sex": ${DEEP}}}], "recipes": ${DEEP}}`,
  ],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00, 0x80])],
  ['application/json', `"${'x'.repeat(1_100_000)}"`],
  ['text/plain', 'hello'],
  ['application/xml', '<a/>'],
  ['not a type', '{}'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="f"; filename="a"\r\n\r\ncut sho'],
];
