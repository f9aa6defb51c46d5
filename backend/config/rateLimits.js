const MINUTE = { durationSeconds: 60, periodLabel: 'a minute' };
const QUARTER_HOUR = { durationSeconds: 15 * 60, periodLabel: 'in 15 minutes' };
const HOUR = { durationSeconds: 60 * 60, periodLabel: 'an hour' };
const DAY = { durationSeconds: 24 * 60 * 60, periodLabel: 'a day' };

/** The `RATE_LIMITS` variable overrides `count` by name. The labels form the refusal's message. */
export const DEFAULT_RATE_LIMITS = {
  codesPerEmail: { count: 5, ...QUARTER_HOUR, itemLabel: 'codes' },
  dailyCodesPerEmail: { count: 20, ...DAY, itemLabel: 'codes' },
  codesPerAddress: { count: 300, ...HOUR, itemLabel: 'codes from this network' },
  messages: { count: 120, ...MINUTE, itemLabel: 'messages' },
  uploads: { count: 60, ...HOUR, itemLabel: 'uploads' },
  exports: { count: 10, ...HOUR, itemLabel: 'data downloads' },
  creations: { count: 200, ...DAY, itemLabel: 'new listings and invitations' },
  contacts: { count: 50, ...DAY, itemLabel: 'friend requests, new chats and reports' },
};
