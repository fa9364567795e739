import { z } from "zod";

/** Building blocks for describing answers in the OpenAPI document. */
export const idShape = z.guid();
export const timeShape = z.iso.datetime({ offset: true });

export const recordShape = (fields) =>
  z.looseObject({ id: idShape, ...fields });
