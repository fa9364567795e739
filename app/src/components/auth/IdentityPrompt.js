import { useSession } from "../../services/session";
import LocalPrompt from "./LocalPrompt";
import ProviderPrompt from "./ProviderPrompt";

/**
 * Has someone prove who they are, and calls `onProof` with the body for `identityProof`.
 * With single sign-on, a proof works once.
 */
const IdentityPrompt = ({ action, onProof }) => {
  const method = useSession((session) => session.signInOptions?.method);
  const Prompt = method === "local" ? LocalPrompt : ProviderPrompt;
  return <Prompt action={action} onProof={onProof} />;
};

export default IdentityPrompt;
