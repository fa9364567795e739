import { orderOf } from "./doseHistory.js";
import { isOpenOrder } from "./orderLifecycle.js";
import { isPackOf } from "./packs.js";
import { DOSE_WINDOW, hasEnded, isInWindow, isOverdue } from "./schedule.js";
import { ms } from "./time.js";

export const isRunning = (order, now) =>
  isOpenOrder(order.status) && !hasEnded(order, now);

const distance = ({ scheduledAt }, now) => Math.abs(ms(now) - ms(scheduledAt));

/**
 * The slots that a scan now may mean: one that is due in its window, else the nearest, even if it
 * is recorded, so that a second scan of a dose just given never reaches for the next one.
 * Between a missed dose and a nearer one to come, it is both.
 */
const slotsFor = (mar, order, now) => {
  const slots = mar.items
    .filter(({ medOrderId }) => medOrderId === order.id)
    .sort((a, b) => distance(a, now) - distance(b, now));
  const onTime = slots.find(
    (dose) => dose.status === "due" && isInWindow(dose, now),
  );
  if (onTime) return [onTime];
  const previous = slots.find(({ scheduledAt }) => ms(scheduledAt) < ms(now));
  const wasMissed =
    previous && isOverdue(previous, now) && slots[0].status === "due";
  return [...new Set([wasMissed && previous, slots[0]])].filter(Boolean);
};

/** True for a dose that is late, or can be given now. */
export const isWaiting = (dose, now) =>
  dose.status === "due" && ms(dose.scheduledAt) <= ms(now) + DOSE_WINDOW;

export const waitingDoses = (mar, now) =>
  mar.items
    .filter((dose) => isWaiting(dose, now))
    .map((dose) => ({ order: orderOf(mar, dose), dose }));

/**
 * The `{order, dose}` pairs that a scanned pack may be for. None means that it matches no order;
 * several, that the nurse must choose. One may still fail its checks.
 */
export const dosesForPack = (mar, scan, now) => {
  const matches = mar.orders
    .filter(({ medication }) => isPackOf(scan, medication))
    .map((order) => ({
      order,
      slots: order.prn ? [] : slotsFor(mar, order, now),
    }));
  const running = matches.filter(({ order }) => isRunning(order, now));
  const ready = running.filter(
    ({ order, slots }) =>
      order.prn || slots.some((dose) => isWaiting(dose, now)),
  );
  const justRecorded = matches.filter(
    ({ slots: [dose] }) => dose?.recordedBy && isInWindow(dose, now),
  );
  const ended = matches.filter(({ order }) => !isRunning(order, now));
  const [found = []] = [
    ready,
    justRecorded.slice(-1),
    running,
    ended.slice(-1),
  ].filter((list) => list.length > 0);
  return found.flatMap(({ order, slots }) =>
    slots.length > 0 ? slots.map((dose) => ({ order, dose })) : { order },
  );
};
