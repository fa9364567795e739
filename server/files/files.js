import { z } from "zod";
import { newId, requireRow } from "../db/rows.js";

/** The file part of a multipart body. */
export const uploadedFile = z
  .custom(Buffer.isBuffer, "Send a file as a multipart part.")
  .meta({ type: "string", format: "binary" });

/** Files live in the database, so they commit, back up and restore with their records. */
export const storeFile = async (write, mediaType, content) => {
  const id = newId();
  await write.db
    .insertInto("files")
    .values({ id, orgId: write.orgId, mediaType, content })
    .execute();
  return id;
};

export const sendFile = async (context, fileId) => {
  const { mediaType, content } = await requireRow(context, "files", fileId);
  context.reply.type(mediaType).header("content-disposition", "attachment");
  return Buffer.from(content);
};
