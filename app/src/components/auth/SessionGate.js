import { useEffect } from "react";
import { useQuery } from "@tanstack/react-query";
import SignInScreen from "../../screens/auth/SignInScreen";
import {
  loadSignInOptions,
  meQuery,
  resumeSession,
} from "../../services/authService";
import { useSession } from "../../services/session";

/** Shows its children to a signed-in user, and else the sign-in screen. */
const SessionGate = ({ children }) => {
  const signedIn = useSession((session) =>
    Boolean(session.token && session.me),
  );
  const { data: me } = useQuery({ ...meQuery, enabled: signedIn });
  useEffect(() => {
    if (me) useSession.setState({ me });
  }, [me]);
  useEffect(() => {
    Promise.allSettled([loadSignInOptions(), resumeSession()]);
  }, []);
  return signedIn ? children : <SignInScreen />;
};

export default SessionGate;
