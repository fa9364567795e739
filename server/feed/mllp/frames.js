import { pipeline } from "node:stream";
import { MAX_MESSAGE_BYTES } from "../hl7/message.js";

// The library's own socket parses each frame before we can decode it, and answers by
// itself, so only its framing is used. The package does not export that on its own.
const { FrameStream } = await import(
  new URL("helpers/frame-stream.js", import.meta.resolve("hl7v2-net"))
);

const START = 0x0b;
const END = 0x1c;
const RETURN = 0x0d;

export const framed = (bytes) =>
  Buffer.concat([Buffer.of(START), bytes, Buffer.of(END, RETURN)]);

/** Drops the tail of an oversized frame, which then still gets its refusal. */
async function* capped(chunks) {
  let size = 0;
  for await (let chunk of chunks) {
    if (size > MAX_MESSAGE_BYTES + 1) {
      const marker = chunk.findIndex((byte) => byte === END || byte === START);
      if (marker < 0) continue;
      chunk = chunk.subarray(marker);
    }
    const last = Math.max(chunk.lastIndexOf(START), chunk.lastIndexOf(END));
    size = last < 0 ? size + chunk.length : chunk.length - last;
    yield chunk;
  }
}

/** The contents of a socket's complete frames, however the network split or joined them. */
export async function* framesFrom(socket) {
  const frames = new FrameStream({
    frameStart: Buffer.of(START),
    frameEnd: Buffer.of(END),
    maxBufferSize: 4 * MAX_MESSAGE_BYTES,
  });
  // A sender may close its side and still wait for answers. Errors surface in the loop.
  const chunks = socket.iterator({ destroyOnReturn: false });
  pipeline(capped(chunks), frames, () => {});
  for await (const frame of frames) {
    // A sender that gave up on a frame starts again, without ending it.
    if (frame.at(-1) === END) {
      yield frame.subarray(frame.lastIndexOf(START) + 1, -1);
    }
  }
}
