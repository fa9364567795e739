import api from "./api";
import { queryClient } from "./queryClient";
import { deleteSecret, readSecret, writeSecret } from "./secretStore";
import { useSession } from "./session";

const TOKEN_KEY = "session";

export const meQuery = { queryKey: ["me"], queryFn: () => api.get("/me") };

export const loadSignInOptions = async () => {
  const signInOptions = await api.get("/auth/options");
  useSession.setState({ signInOptions });
  return signInOptions;
};

const enter = async (token) => {
  useSession.setState({ token });
  useSession.setState({ me: await queryClient.fetchQuery(meQuery) });
};

export const signIn = async (proof) => {
  const { token } = await api.post("/auth/sso", proof);
  await writeSecret(TOKEN_KEY, token);
  queryClient.clear();
  await enter(token);
};

export const resumeSession = async () => {
  const token = await readSecret(TOKEN_KEY);
  if (token) await enter(token);
};

export const signOut = async () => {
  await api.post("/auth/sign-out").catch(() => {});
  await deleteSecret(TOKEN_KEY);
  useSession.setState({ token: null, me: null });
  queryClient.clear();
};
