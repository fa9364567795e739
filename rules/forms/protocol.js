import { z } from "zod";
import { changesTo, optional, text } from "./fields.js";

export const PROTOCOL_LENGTH = 50_000;

export const protocolForm = z.object({
  title: text(),
  // Empty where the protocol is only a PDF.
  body: optional(text(PROTOCOL_LENGTH))
    .transform((body) => body?.replace(/\r\n?/g, "\n") ?? "")
    .default(""),
});
export const protocolChanges = changesTo(protocolForm);
