const PATIENCE = 60_000;

export const request = (url, init) => fetch(url, { ...init, signal: AbortSignal.timeout(PATIENCE) });

/** Gives the reply's JSON, or throws the service's own words with the reply's `status`. With a `body` it posts. */
export async function askJson(url, { body, token, headers }) {
  const response = await request(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  const { ok, status } = response;
  const reply = await response.json().catch(() => undefined);
  if (ok && reply) return reply;
  throw Object.assign(new Error(reply?.error?.message ?? `The answer was ${status}.`), { status });
}

export function wrongIf(sentence) {
  if (sentence) throw new Error(sentence);
}

/** For `catch`: puts what an error means, and what to do, before its own words. */
export const meaning = (sentence) => (cause) => {
  throw new Error(sentence, { cause });
};

export const explain = ({ message, cause }) => (cause ? `${message} (${explain(cause)})` : message.trim());
