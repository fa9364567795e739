import { takeTurns } from "../utils/takeTurns";
import { activity } from "./idleLock";
import { deleteSecret, readSecret, writeSecret } from "./secretStore";
import { followServerTime, serverNow } from "./serverClock";
import { useSession } from "./session";

const KEY = "session";

// A slow write of the token must never land after the lock that removed it.
const inTurn = takeTurns();

/** Remembers the session as it stands now, for the next launch. A locked one has no token. */
export const saveSession = () =>
  inTurn(() => {
    const { token, me } = useSession.getState();
    if (!me) return deleteSecret(KEY);
    const saved = {
      token,
      userId: me.user.id,
      touchedAt: activity.getState().touchedAt,
      clockOffset: serverNow() - Date.now(),
    };
    return writeSecret(KEY, JSON.stringify(saved));
  });

/** `{token, userId}` or null. Also sets the idle and server clocks back to where they were. */
export const loadSession = async () => {
  const saved = JSON.parse(await inTurn(() => readSecret(KEY)));
  if (!saved) return null;
  activity.setState({ touchedAt: saved.touchedAt });
  followServerTime(new Date(Date.now() + saved.clockOffset).toISOString());
  return saved;
};
