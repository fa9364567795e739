/** An HTTP client for tests, signed in with the local stand-in. Runs under Node and Jest. */

export const send = async (
  url,
  method,
  path,
  { body, token, headers } = {},
) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { "content-type": "application/json" }),
      ...headers,
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const answeredJson = response.headers.get("content-type")?.includes("json");
  return {
    status: response.status,
    headers: response.headers,
    body: answeredJson
      ? JSON.parse(await response.text())
      : Buffer.from(await response.arrayBuffer()),
  };
};

const describe = (method, path, { status, body }) =>
  `${method} ${path} answered ${status} ${JSON.stringify(body)}`;

const bodyOfSuccess = (method, path, answer) => {
  if (answer.status >= 300) throw new Error(describe(method, path, answer));
  return answer.body;
};

const signIn = async (url, prove) => {
  const client = {};
  const renew = async () => {
    const body = await prove();
    const answer = await send(url, "POST", "/auth/sso", { body });
    Object.assign(client, bodyOfSuccess("POST", "/auth/sso", answer));
    client.id = client.user.id;
  };
  await renew();

  /** One request, answered `{status, headers, body}` whatever happens. */
  client.send = (method, path, body, headers) =>
    send(url, method, path, { body, headers, token: client.token });

  // Moving the clock on idles a session out, which most tests do not care about.
  const sendSignedIn = async (...request) => {
    const answer = await client.send(...request);
    if (answer.status !== 401) return answer;
    await renew();
    return client.send(...request);
  };

  for (const method of ["GET", "POST", "PUT", "PATCH", "DELETE"]) {
    client[method.toLowerCase()] = async (path, ...rest) =>
      bodyOfSuccess(method, path, await sendSignedIn(method, path, ...rest));
  }

  /** A request that must get a 4xx. Returns `{status, check, message, …}`. */
  client.refused = async (method, path, ...rest) => {
    const answer = await sendSignedIn(method, path, ...rest);
    if (answer.status < 400 || answer.status >= 500) {
      throw new Error(
        `Expected a refusal, but ${describe(method, path, answer)}`,
      );
    }
    return { ...answer.body, status: answer.status };
  };
  return client;
};

/** A handle on the running server at `url`. */
export const connect = (url, { secret } = {}) => {
  const control = async (name, body) => {
    const path = `/stand-in/${name}`;
    return bodyOfSuccess("POST", path, await send(url, "POST", path, { body }));
  };
  return {
    url,
    signIn: (standIn) => signIn(url, () => ({ standIn, secret })),
    signInWith: (prove) => signIn(url, prove),
    send: (method, path, options) => send(url, method, path, options),
    setConditions: (conditions) => control("conditions", conditions),
    advance: ({ hours = 0, minutes = 0, seconds = 0 }) =>
      control("clock", {
        advanceSeconds: hours * 3600 + minutes * 60 + seconds,
      }),
    /** The server's time, shifted by some minutes, as an ISO string. */
    time: async (minutes = 0) => {
      const { headers } = await send(url, "GET", "/ping");
      const now = Date.parse(headers.get("bedside-time"));
      return new Date(now + minutes * 60_000).toISOString();
    },
  };
};
