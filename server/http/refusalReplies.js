import { z } from "zod";
import { Refusal } from "@bedside/rules/refusals";

export const MAX_NESTING = 8;

export const refusalShape = z.looseObject({
  check: z.string(),
  message: z.string(),
  field: z.string().optional(),
  failures: z.array(z.looseObject({ check: z.string() })).optional(),
  cautions: z.array(z.looseObject({ caution: z.string() })).optional(),
});

const isStorable = (text) => !text.includes("\0") && text.isWellFormed();

/** Refuses input that nests too deep, or holds text that PostgreSQL cannot store. */
export const requireWellFormed = (value, path = []) => {
  const refuse = (problem) => {
    throw Refusal.ofField(path.join(".") || "body", problem);
  };
  if (typeof value === "string" && !isStorable(value)) {
    refuse("Holds a character that is not text.");
  }
  if (typeof value !== "object" || !value || Buffer.isBuffer(value)) return;
  if (path.length >= MAX_NESTING) {
    refuse(`Nest at most ${MAX_NESTING} levels deep.`);
  }
  for (const [key, inner] of Object.entries(value)) {
    if (!isStorable(key)) refuse("Has a field name that is not text.");
    requireWellFormed(inner, [...path, key]);
  }
};

const fromFramework = ({ statusCode, code, message }) => {
  if (statusCode === 413) return new Refusal("too-large");
  if (statusCode === 429) return new Refusal("rate-limit");
  if (statusCode === 404) return new Refusal("not-found");
  if (code === "FST_ERR_CTP_INVALID_JSON_BODY") {
    return Refusal.ofField("body", "Is not valid JSON.");
  }
  return statusCode >= 400 && statusCode < 500
    ? new Refusal("input", message)
    : null;
};

/** Answers every error as `{check, message}`, never with a stack or SQL. */
export const replyWithRefusal = (error, request, reply) => {
  const refusal = error instanceof Refusal ? error : fromFramework(error);
  reply.type("application/json").removeHeader("content-disposition");
  if (refusal) return reply.code(refusal.status).send(refusal.body);
  request.log.error({ err: error, req: request }, "request failed");
  return reply.code(500).send({
    check: "server",
    message: "The server could not finish this. Try again.",
  });
};
