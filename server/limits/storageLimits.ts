/** What one account may keep. Each is decades of real use, and only stops a runaway or hostile client. */
export const STORAGE_LIMITS = { rowMegabytes: 200, photos: 1000, messages: 10_000 };

/** The code of a refusal, and the reason of a rejected row, past any of them. */
export const ACCOUNT_FULL = 'account_full';
