import { useMutation, useQueryClient } from "@tanstack/react-query";

/**
 * Runs a write and refreshes whatever is on screen. `run` never rejects: it resolves with
 * the answer, or with undefined once `error` holds the refusal.
 */
const useWrite = (send, { onDone } = {}) => {
  const client = useQueryClient();
  const { mutateAsync, isPending, error, reset } = useMutation({
    mutationFn: (input) => send(input),
    onSuccess: (answer, input) => {
      onDone?.(answer, input);
    },
    onSettled: () => {
      client.invalidateQueries();
    },
  });
  const run = (input) => mutateAsync(input).catch(() => undefined);
  return { run, busy: isPending, error, reset };
};

export default useWrite;
