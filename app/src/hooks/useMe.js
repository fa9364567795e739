import { useSession } from "../services/session";

/** `{user, organisation, units}` of the person signed in. */
const useMe = () => useSession((session) => session.me);

export default useMe;
