import { CALLBACK_CHANNEL, WEB_CALLBACK_PATH } from "@bedside/rules/signIn";

const stateOf = (query) => new URLSearchParams(query).get("state");

let abandonLast = () => {};

/** The provider's window is cut off from ours, so only a new visit ends one that was closed. */
export const visitProvider = async (begin) => {
  abandonLast();
  // Before any await, while the browser still counts this as the user's tap.
  const popup = window.open("", "_blank", "width=480,height=680");
  if (!popup) throw new Error("Allow pop-ups for this site, then try again.");
  const { url, verifier } = await begin(
    location.origin + WEB_CALLBACK_PATH,
  ).catch((error) => {
    popup.close();
    throw error;
  });
  const channel = new BroadcastChannel(CALLBACK_CHANNEL);
  popup.location.replace(url);
  return new Promise((resolve) => {
    abandonLast = () => resolve(null);
    channel.onmessage = ({ data: result }) => {
      if (stateOf(result) === stateOf(new URL(url).search)) {
        resolve({ verifier, result });
      }
    };
  }).finally(() => channel.close());
};
