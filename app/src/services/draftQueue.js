import { randomId } from "../utils/randomId";
import { takeTurns } from "../utils/takeTurns";
import api from "./api";
import { useConnection } from "./connection";
import { markOpen, useDrafts } from "./draftStore";
import { patientQuery } from "./patientService";
import { queryClient } from "./queryClient";
import { useSession } from "./session";

const RETRY_MS = 15_000;
// These say nothing about the draft itself.
const TRY_LATER = [401, 408, 429];

const inTurn = takeTurns();
let retryTimer;

/** Its id is its Idempotency-Key, so that no retry can record it twice. */
export const newDraft = (request, state, id = randomId()) => ({
  ...request,
  id,
  state,
  patientName: queryClient.getQueryData(
    patientQuery(request.patientId).queryKey,
  )?.name,
  order: (useDrafts.getState().drafts.at(-1)?.order ?? 0) + 1,
});

/** `{answer}`, `{refusal}`, or `{queued: true}` without a verdict. */
const post = async ({ authorId }, { id, url, body }) => {
  const { token, me } = useSession.getState();
  if (me?.user.id !== authorId) return { queued: true };
  try {
    const headers = { "Idempotency-Key": id };
    return { answer: await api.post(url, body, { token, headers }) };
  } catch (error) {
    const final = !error.unconfirmed && !TRY_LATER.includes(error.status);
    return final ? { refusal: error } : { queued: true };
  }
};

/** A batch is answered 200 even when some of its patients were refused. */
const refusedPart = (draft, answer) => {
  const failed = answer.items?.filter(({ refusal }) => refusal) ?? [];
  if (failed.length === 0) return null;
  const entries = draft.body.entries.filter(({ patientId }) =>
    failed.some((item) => item.patientId === patientId),
  );
  const reasons = new Set(failed.map(({ refusal }) => refusal.message));
  return {
    body: { ...draft.body, entries },
    refusal: `Not saved for ${failed.length} of ${answer.items.length} patients. ${[...reasons].join(" ")}`,
  };
};

const settle = (shelf, draft, { answer, refusal }) => {
  const left = refusal
    ? { refusal: refusal.message }
    : refusedPart(draft, answer);
  return left
    ? shelf.keep({ ...draft, ...left, state: "refused" })
    : shelf.drop(draft.id);
};

const oldestWaiting = () =>
  useDrafts.getState().drafts.find(({ state }) => state === "waiting");

/** Sends in order until one gets no verdict. The outcome of `watchedId` is its form's to show. */
const drain = async (watchedId) => {
  clearTimeout(retryTimer);
  for (let draft; (draft = oldestWaiting());) {
    const { shelf, openIds } = useDrafts.getState();
    const watched = draft.id === watchedId;
    if (!watched && openIds.includes(draft.id)) break;
    const outcome = await post(shelf, draft);
    if (outcome.queued) {
      if (useSession.getState().token)
        retryTimer = setTimeout(sendDrafts, RETRY_MS);
      break;
    }
    if (watched) return outcome;
    await settle(shelf, draft, outcome);
    queryClient.invalidateQueries();
  }
  return { queued: true };
};

// A draft that storage would not let go of is sent again, under the same key.
export const sendDrafts = () => inTurn(drain).catch(() => {});

export const pauseDrafts = () => clearTimeout(retryTimer);

export const discardDraft = (id) => {
  const { shelf } = useDrafts.getState();
  return inTurn(() => shelf.drop(id));
};

/**
 * Sends documentation now, or keeps it as a draft when there is no connection. Resolves with
 * `{answer}` or `{queued: true}`, and rejects with a refusal. In the unsent list `title` names
 * it and `fix: {screen, params}` reopens it. It supersedes the draft whose id is `replaces`.
 */
export const submitOrQueue = async ({ replaces, ...request }) => {
  const { shelf } = useDrafts.getState();
  const draft = newDraft(request, "waiting");
  const firstTry = async () => {
    const outcome = await drain(draft.id);
    if (!outcome.queued) await shelf.drop(draft.id);
    return outcome;
  };
  markOpen(draft.id, true);
  try {
    // Stored first, so that a crash during the request loses nothing.
    await shelf.keep(draft).catch(() => {
      throw new Error("Not saved: this phone has no room to keep it.");
    });
    const { refusal, ...outcome } = useConnection.getState().online
      ? await inTurn(firstTry)
      : { queued: true };
    if (refusal) throw refusal;
    if (replaces) await shelf.drop(replaces);
    return outcome;
  } finally {
    markOpen(draft.id, false);
  }
};
