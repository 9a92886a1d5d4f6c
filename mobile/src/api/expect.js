// Options for a call. Each says what success looks like, since a Wi-Fi portal answers 200 too.

export const recordWith = (field) => ({ isExpected: ({ data }) => data?.[field] !== undefined });

export const NO_CONTENT = { isExpected: ({ status }) => status === 204 };

export const keyed = (key) => ({ headers: { "Idempotency-Key": key } });
