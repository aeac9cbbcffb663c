import { buildNewInvite, DEFAULT_INVITE_VALUES } from './invite-form';

test.each([
  [' 5 ', 5],
  ['1,000', 1000],
  ['100 000', 100_000],
])('reads the maximum uses "%s" as %d', (maxUses, expected) => {
  expect(buildNewInvite({ ...DEFAULT_INVITE_VALUES, maxUses })?.maxUses).toBe(expected);
});

test.each(['', '0', '-1', '1.5', 'ten', '100001'])('refuses the maximum uses "%s"', (maxUses) => {
  expect(buildNewInvite({ ...DEFAULT_INVITE_VALUES, maxUses })).toBeNull();
});

test.each([
  [1, 86_400],
  [null, null],
] as const)('a lifetime of %s days is %s seconds', (lifetimeInDays, expected) => {
  const invite = buildNewInvite({ ...DEFAULT_INVITE_VALUES, lifetimeInDays });
  expect(invite?.expiresInSeconds).toBe(expected);
});
