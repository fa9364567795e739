import { DAY, later } from "@bedside/rules/time";
import api from "./api";
import { saveFile } from "./saveFile";
import { serverNow } from "./serverClock";

/** The last `days` days, up to the moment of reading. */
export const reportQuery = (name, days) => ({
  queryKey: ["reports", name, days],
  queryFn: () =>
    api.get(`/reports/${name}`, {
      params: { from: later(serverNow(), -days * DAY).toISOString() },
    }),
});

/** Saves the CSV of the very period that is on screen. */
export const exportReport = async (name, { from, to }) => {
  // As bytes, because decoding would drop the mark that tells Excel the text is UTF-8.
  const bytes = await api.get(`/reports/${name}`, {
    params: { from, to, format: "csv" },
    responseType: "arraybuffer",
  });
  await saveFile({
    name: `${name}-${to.slice(0, 10)}.csv`,
    mimeType: "text/csv",
    content: new Uint8Array(bytes),
  });
};
