import { userChanges, userForm } from "@bedside/rules/forms/records";
import { recordRoutes } from "../http/recordRoutes.js";
import { changeUser, createUser, presentUser, userShape } from "./users.js";

export default {
  routes: recordRoutes({
    path: "/users",
    table: "users",
    noun: "user",
    form: userForm,
    changes: userChanges,
    shape: userShape,
    searchIn: ["displayName", "authSubject", "role"],
    create: createUser,
    change: changeUser,
    present: presentUser,
  }),
};
