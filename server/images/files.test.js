import assert from "node:assert/strict";
import { describe, test } from "node:test";
import sharp from "sharp";
import { standIn } from "../../testing/standIn.js";
import { createWard } from "../../testing/ward.js";
import { LIMITS } from "../http/limits.js";

const server = await standIn();
const { admin, nurse, phlebotomist, admit } = await createWard(server);
const elsewhere = await createWard(server);

const multipart = (file, fields = {}) => {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append("file", new Blob([file], { type: "image/jpeg" }), "upload.jpg");
  return form;
};
const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "#c88" } });

describe("images", () => {
  test("a photo is stored upright, at most 1600 px, and without its metadata", async () => {
    const patient = await admit();
    const photo = await picture(3200, 2400)
      .withExif({ IFD0: { Artist: "Secret Person" } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    assert.ok(photo.includes("Secret Person"));
    const image = await nurse.post(
      `/patients/${patient.id}/images`,
      multipart(photo, { caption: " Left heel – día 2 " }),
    );
    assert.deepEqual(
      [image.caption, image.takenBy],
      ["Left heel – día 2", nurse.id],
    );
    const { body, headers } = await nurse.send(
      "GET",
      `/images/${image.id}/file`,
    );
    const { width, height, exif } = await sharp(body).metadata();
    assert.deepEqual(
      [width, height, exif, headers.get("cache-control")],
      [1200, 1600, undefined, "no-store"],
    );
    assert.ok(!body.includes("Secret Person"));
    assert.equal(
      (await sharp(await nurse.get(`/images/${image.id}/thumbnail`)).metadata())
        .height,
      320,
    );
  });

  test("a retry adds one record, which only those who may see the patient can fetch", async () => {
    const path = `/patients/${(await admit()).id}/images`;
    const photo = await picture(40, 30).png().toBuffer();
    const upload = () =>
      nurse.post(path, multipart(photo), { "idempotency-key": "photo-1" });
    const { id } = await upload();
    await upload();
    assert.deepEqual(
      (await nurse.get(path)).items.map((image) => image.id),
      [id],
    );
    for (const outsider of [elsewhere.nurse, phlebotomist]) {
      for (const url of [
        path,
        `/images/${id}/file`,
        `/images/${id}/thumbnail`,
      ]) {
        assert.equal((await outsider.refused("GET", url)).check, "access");
      }
    }
  });

  test("only a whole, real photo within the limits is taken", async () => {
    const path = `/patients/${(await admit()).id}/images`;
    const photo = await picture(800, 600).jpeg().toBuffer();
    for (const [body, message] of [
      [multipart("Not a picture"), /JPEG, PNG or WebP/],
      [multipart(""), /JPEG, PNG or WebP/],
      [
        multipart(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
        /JPEG, PNG or WebP/,
      ],
      [multipart(photo.subarray(0, photo.length / 2)), /cut short/],
      [multipart(await picture(8000, 7000).jpeg().toBuffer()), /50 megapixels/],
      [multipart(Buffer.alloc(LIMITS.uploadBytes + 1)), /too large/],
      [{ caption: "No file" }, /Send a file/],
    ]) {
      assert.match((await nurse.refused("POST", path, body)).message, message);
    }
    assert.deepEqual((await nurse.get(path)).items, []);
  });
});

describe("protocols", () => {
  const PDF = Buffer.from("%PDF-1.4\n\xff\x00\n%%EOF\n", "latin1");

  test("the text is kept as typed, and survives a change of title", async () => {
    const { id } = await admin.post("/protocols", {
      title: "Heparin",
      body: "2*3*4 mg\r\n(c)",
    });
    await admin.patch(`/protocols/${id}`, { title: "Heparin infusion" });
    assert.equal((await nurse.get(`/protocols/${id}`)).body, "2*3*4 mg\n(c)");
  });

  test("an admin attaches and removes a PDF, which a clinician reads", async () => {
    const path = `/protocols/${(await admin.post("/protocols", { title: "Insulin" })).id}/pdf`;
    for (const notPdf of ["<html>", PDF.subarray(0, 10)]) {
      assert.equal(
        (await admin.refused("POST", path, multipart(notPdf))).field,
        "file",
      );
    }
    assert.equal(
      (await admin.refused("POST", path, { file: "text" })).field,
      "file",
    );
    assert.equal(
      (await nurse.refused("POST", path, multipart(PDF))).check,
      "access",
    );
    await admin.post(path, multipart(PDF));
    assert.deepEqual(await nurse.get(path), PDF);
    await admin.delete(path);
    assert.equal((await nurse.refused("GET", path)).check, "not-found");
  });
});
