import NetInfo from "@react-native-community/netinfo";
import api from "./api";
import { useConnection } from "./connection";
import { serverAddress } from "./serverAddress";

const PROBE_MS = 3000;

// Left alone, netinfo would ask a Google address. Only our own server's answer matters.
NetInfo.configure({
  reachabilityShouldRun: () => false,
  useNativeReachability: false,
});

/** Any answer, or the lack of one, sets `useConnection`. */
export const probe = () =>
  serverAddress() && api.get("/health").catch(() => {});

/** Asks the server whenever the network changes, and keeps asking while it does not answer. */
export const watchConnection = (onReturn) => {
  let timer;
  const follow = ({ online }) => {
    clearInterval(timer);
    if (!online) timer = setInterval(probe, PROBE_MS);
  };
  follow(useConnection.getState());
  const stops = [
    () => clearInterval(timer),
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) useConnection.setState({ online: false });
      probe();
    }),
    useConnection.subscribe((now, before) => {
      if (now.online === before.online) return;
      follow(now);
      if (now.online) onReturn();
    }),
  ];
  return () => stops.forEach((end) => end());
};
