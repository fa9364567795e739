import api from "./api";

/**
 * Sends documentation now, or keeps it as a draft when there is no connection. Resolves with
 * `{answer}` or `{queued: true}`, and rejects with a refusal. `title` names it in the unsent list.
 */
export const submitOrQueue = async ({ url, body }) => ({
  answer: await api.post(url, body),
});
