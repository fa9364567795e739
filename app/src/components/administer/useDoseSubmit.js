import { useEffect, useRef } from "react";
import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import useWrite from "../../hooks/useWrite";
import { administerDose, marQuery } from "../../services/marService";
import { useUnconfirmedDose } from "../../services/unconfirmedDoses";
import { randomId } from "../../utils/randomId";

const RETRY_MS = 3000;

const withDose = (mar, dose) =>
  mar && {
    ...mar,
    items: [
      ...mar.items.filter(({ id }) => id !== dose.id),
      { history: [], ...dose },
    ],
  };

/** Sends a dose. Without a verdict it sends the same request, with the same key, until it has one. */
const useDoseSubmit = (patientId, { onGiven, onRefused }) => {
  const client = useQueryClient();
  const inFront = useIsFocused();
  const [unconfirmed, setUnconfirmed] = useUnconfirmedDose(patientId);

  const write = useWrite(async (request) => {
    try {
      const dose = await administerDose(request);
      client.setQueryData(marQuery(patientId).queryKey, (mar) =>
        withDose(mar, dose),
      );
      onGiven(request);
      setUnconfirmed(null);
    } catch (error) {
      // A lapsed session or a rate limit says nothing about the first try.
      const isOpen =
        error.unconfirmed ||
        (request.isRepeat && [401, 429].includes(error.status));
      if (!isOpen) onRefused(error, request);
      setUnconfirmed(isOpen ? { ...request, isRepeat: true } : null);
      throw error;
    }
  });

  const retry = () => write.run(unconfirmed);
  const latestRetry = useRef(retry);
  useEffect(() => {
    latestRetry.current = retry;
  });
  useEffect(() => {
    if (!unconfirmed || !inFront || write.busy) return undefined;
    const timer = setTimeout(() => latestRetry.current(), RETRY_MS);
    return () => clearTimeout(timer);
  }, [unconfirmed, inFront, write.busy]);

  return {
    ...{
      unconfirmed,
      retry,
      busy: write.busy,
      error: write.error,
      reset: write.reset,
    },
    send: (request) => write.run({ ...request, key: randomId() }),
  };
};

export default useDoseSubmit;
