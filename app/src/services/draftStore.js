import { create } from "zustand";
import { countRecords, openVault } from "./vault";

const KIND = "drafts";

/**
 * The signed-in user's unsent documentation, oldest first. A draft's `state` is `waiting` to be
 * sent, `refused` (with a `refusal`) or `unfinished` (typed, and never submitted).
 * `openIds` are the unfinished ones whose form is on screen.
 */
export const useDrafts = create(() => ({
  shelf: null,
  drafts: [],
  openIds: [],
}));

/**
 * A shelf stays its author's: work that outlasts a sign-out still lands in their vault, and
 * never shows to the next person.
 */
export const openDrafts = async (authorId) => {
  const vault = await openVault(KIND, authorId, { lasting: true });
  const show = (id, ...replacement) => {
    const { shelf: current, drafts } = useDrafts.getState();
    if (current?.authorId !== authorId) return;
    useDrafts.setState({
      drafts: inOrder([
        ...drafts.filter((one) => one.id !== id),
        ...replacement,
      ]),
    });
  };
  const shelf = {
    authorId,
    keep: async (draft) => {
      await vault.put(draft);
      show(draft.id, draft);
    },
    drop: async (id) => {
      await vault.remove(id);
      show(id);
    },
  };
  useDrafts.setState({ shelf, drafts: inOrder(await vault.readAll()) });
};

const inOrder = (drafts) =>
  drafts.sort((one, other) => one.order - other.order);

export const closeDrafts = () =>
  useDrafts.setState({ shelf: null, drafts: [], openIds: [] });

/** How many drafts the phone holds, whoever wrote them. */
export const countAllDrafts = () => countRecords(KIND);

/** The drafts to show: all but a form that is being filled in, or one on its first try. */
export const useUnsent = () => {
  const { drafts, openIds } = useDrafts();
  return drafts.filter(({ id }) => !openIds.includes(id));
};

export const markOpen = (id, isOpen) =>
  useDrafts.setState(({ openIds }) => ({
    openIds: isOpen ? [...openIds, id] : openIds.filter((one) => one !== id),
  }));
