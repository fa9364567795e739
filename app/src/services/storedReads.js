import { DAY } from "@bedside/rules/time";
import { randomId } from "../utils/randomId";
import { queryClient } from "./queryClient";
import { destroyVaults, openVault } from "./vault";

// Each read is its own row, so that a refetch encrypts one answer and not the whole ward.

const KIND = "cache";
const ME = "me";

// In characters of JSON, which double when sealed. Android gives async-storage 6 MB in all and
// 2 MB a row, and drafts must always find room.
const BUDGET = 2_000_000;
const MAX_ROW = 300_000;

let stop = () => {};

const follow = (vault, restored) => {
  // By query hash, oldest first. Ids are random because a key may hold typed text.
  const rows = new Map();
  const note = (hash, id, data) =>
    rows.set(hash, { id, size: JSON.stringify(data).length });
  const drop = (hash) => {
    if (rows.has(hash)) vault.remove(rows.get(hash).id).catch(() => {});
    rows.delete(hash);
  };
  const used = () =>
    [...rows.values()].reduce((sum, { size }) => sum + size, 0);

  const store = ({ queryHash: hash, queryKey, state }) => {
    const id = rows.get(hash)?.id ?? randomId();
    rows.delete(hash);
    note(hash, id, state.data);
    if (rows.get(hash).size > MAX_ROW) return drop(hash);
    for (const oldest of rows.keys()) {
      if (used() <= BUDGET) break;
      // Without it, a phone that starts in a dead spot could not open at all.
      if (oldest !== JSON.stringify([ME])) drop(oldest);
    }
    const { data, dataUpdatedAt: updatedAt } = state;
    // A full disk costs only the offline copy.
    vault.put({ id, hash, queryKey, data, updatedAt }).catch(() => {});
  };

  restored.forEach(({ hash, id, data }) => note(hash, id, data));
  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (action?.type === "success") store(query);
    else if (type === "removed" || [403, 404].includes(action?.error?.status)) {
      drop(query.queryHash);
    }
  });
};

/** Fills the query cache with this user's stored reads, and stores new ones from now on. */
export const restoreReads = async (userId) => {
  stop();
  const vault = await openVault(KIND, userId);
  const restored = [];
  for (const read of await vault.readAll()) {
    const { id, queryKey, data, updatedAt } = read;
    if (Date.now() - updatedAt > DAY && queryKey[0] !== ME) {
      await vault.remove(id);
    } else {
      queryClient.setQueryData(queryKey, data, { updatedAt });
      restored.push(read);
    }
  }
  stop = follow(
    vault,
    restored.sort((one, other) => one.updatedAt - other.updatedAt),
  );
};

export const purgeReads = () => {
  stop();
  queryClient.clear();
  return destroyVaults(KIND);
};
