import { QueryClient, useQuery } from "@tanstack/react-query";
import { downloadFile } from "../services/fileService";

// Apart from the app's cache, which is saved to the device: a file is forgotten with its view.
const memoryOnly = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: 0,
      staleTime: Infinity,
      retry: false,
      networkMode: "always",
    },
  },
});

/** Reads a stored file as base64. `fileId` tells apart the files that a path has had. */
const useFile = (path, fileId) =>
  useQuery(
    { queryKey: [path, fileId], queryFn: () => downloadFile(path) },
    memoryOnly,
  );

export default useFile;
