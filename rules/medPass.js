import { isOpenOrder } from "./orderLifecycle.js";
import { isPackOf } from "./packs.js";
import { DOSE_WINDOW, hasEnded, isInWindow, isOverdue } from "./schedule.js";
import { ms } from "./time.js";

export const isRunning = (order, now) =>
  isOpenOrder(order.status) && !hasEnded(order, now);

const distance = ({ scheduledAt }, now) => Math.abs(ms(now) - ms(scheduledAt));

/**
 * The slot that a scan now means: one that is due in its window, else the nearest, even if it is
 * recorded. A second scan of a dose just given must not reach for the next one.
 */
const slotFor = (mar, order, now) => {
  const slots = mar.items
    .filter(({ medOrderId }) => medOrderId === order.id)
    .sort((a, b) => distance(a, now) - distance(b, now));
  const [nearest] = slots;
  if (nearest?.status !== "due") return nearest;
  const isMissed = (dose) =>
    isOverdue(dose, now) &&
    !slots.some(
      ({ status, scheduledAt }) =>
        status !== "due" && ms(scheduledAt) > ms(dose.scheduledAt),
    );
  return isInWindow(nearest, now) ? nearest : (slots.find(isMissed) ?? nearest);
};

/** True for a dose that is late, or can be given now. */
export const isWaiting = (dose, now) =>
  dose.status === "due" && ms(dose.scheduledAt) <= ms(now) + DOSE_WINDOW;

/**
 * The `{order, dose}` pairs that a scanned pack may be for. None means that it matches no order;
 * several, that the nurse must choose. One may still fail its checks.
 */
export const dosesForPack = (mar, scan, now) => {
  const matches = mar.orders
    .filter(({ medication }) => isPackOf(scan, medication))
    .map((order) => ({
      order,
      dose: order.prn ? undefined : slotFor(mar, order, now),
    }))
    .filter(({ order, dose }) => order.prn || dose || !isRunning(order, now));
  const running = matches.filter(({ order }) => isRunning(order, now));
  const ready = running.filter(({ dose }) => !dose || isWaiting(dose, now));
  if (ready.length > 0) return ready;
  const justRecorded = matches.filter(
    ({ dose }) => dose?.recordedBy && isInWindow(dose, now),
  );
  const [nearest] = [justRecorded, running, matches].filter(
    (list) => list.length > 0,
  );
  return nearest?.slice(-1) ?? [];
};
