import { z } from "zod";
import { captionForm } from "@bedside/rules/forms/chart";
import { pageOf, pageQuery, readPage } from "../db/paging.js";
import { insertRow, ownRows, requireRow } from "../db/rows.js";
import { sendFile, storeFile, uploadedFile } from "../files/files.js";
import { CHART_READERS, CLINICIAN } from "../http/roles.js";
import { patientInPath, patientOf } from "../http/scopes.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";
import { cleanImage } from "./cleanImage.js";

const JPEG = "image/jpeg";

const imageShape = recordShape({
  patientId: idShape,
  fileId: idShape,
  caption: z.string(),
  takenBy: idShape,
  takenAt: timeShape,
  width: z.int(),
  height: z.int(),
});

const upload = {
  method: "POST",
  url: "/patients/:id/images",
  summary: "Add a photo to a patient's chart",
  roles: CLINICIAN,
  scope: patientInPath,
  multipart: true,
  body: captionForm.extend({ file: uploadedFile }),
  status: 201,
  answer: imageShape,
  // Decoding is slow, so it runs before the patient is locked, and only for one who may reach them.
  prepare: async (context) => {
    await patientInPath.enter(context);
    return cleanImage(context.body.file);
  },
  handler: async (write) => {
    const { photo, thumbnail, ...size } = write.prepared;
    const image = await insertRow(write, "images", {
      ...size,
      patientId: write.patient.id,
      fileId: await storeFile(write, JPEG, photo),
      thumbnailFileId: await storeFile(write, JPEG, thumbnail),
      caption: write.body.caption ?? "",
      takenBy: write.user.id,
      takenAt: write.now,
    });
    write.audit("image.add", "ImageRecord", image);
    write.changed("images", write.patient.unitId);
    return image;
  },
};

const list = {
  method: "GET",
  url: "/patients/:id/images",
  summary: "A patient's images, newest first",
  roles: CHART_READERS,
  scope: patientInPath,
  auditRead: "images.open",
  query: pageQuery,
  answer: pageOf(imageShape),
  handler: (context) => {
    const rows = ownRows(context, "images")
      .innerJoin("users", "users.id", "images.takenBy")
      .selectAll("images")
      .select("users.displayName as takenByName")
      .where("images.patientId", "=", context.patient.id);
    return readPage(rows, context.query, { table: "images", descending: true });
  },
};

const fileRoute = (name, column, route) => ({
  method: "GET",
  url: `/images/:id/${name}`,
  roles: CHART_READERS,
  scope: patientOf("images"),
  handler: async (context) => {
    const image = await requireRow(context, "images", context.params.id);
    return sendFile(context, image[column]);
  },
  ...route,
});

export default {
  routes: [
    upload,
    list,
    fileRoute("file", "fileId", {
      summary: "An image, as a JPEG",
      auditRead: "image.view",
    }),
    fileRoute("thumbnail", "thumbnailFileId", {
      summary: "A small JPEG of an image",
    }),
  ],
};
