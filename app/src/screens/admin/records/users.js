import { ROLES, userChanges, userForm } from "@bedside/rules/forms/records";
import CodeField from "../../../components/admin/CodeField";
import UnitField from "../../../components/admin/UnitField";
import PrintButtons from "../../../components/collections/PrintButtons";
import Notice from "../../../components/common/Notice";
import { capitalise, wordOptions } from "../../../utils/options";
import { describe, onceSaved } from "./describe";

export default describe({
  noun: "user",
  titleKey: "displayName",
  searchBy: "name or role",
  menu: {
    leads: true,
    section: "Ward",
    title: "Users",
    detail: "Roles, units and badges",
    icon: "id-card-outline",
  },
  form: userForm,
  changes: userChanges,
  summarise: (user, { unitName }) => ({
    title: user.displayName,
    details: [
      capitalise(user.role),
      user.unitIds.map(unitName).join(", "),
      `signs in as ${user.authSubject}`,
    ],
    badges: [
      !user.active && { text: "Cannot sign in", tone: "danger", icon: "ban" },
      user.canCosign && { text: "Co-signs", tone: "info", icon: "people" },
      user.canCosign &&
        !user.hasBadge && {
          text: "No badge",
          tone: "warning",
          icon: "warning",
        },
      user.role !== "admin" &&
        user.unitIds.length === 0 && {
          text: "No unit",
          tone: "warning",
          icon: "warning",
        },
    ],
  }),
  followUp: ({ record, input: { badgeCode } }) =>
    badgeCode && (
      <>
        <Notice text="If they need a printed badge, print it now. Its code cannot be read back later." />
        <PrintButtons kind="badge" userId={record.id} badgeCode={badgeCode} />
      </>
    ),
  toRequest: ({ removeBadge, ...input }) =>
    removeBadge ? { ...input, badgeCode: null } : input,
  fields: [
    { name: "displayName", label: "Name", required: true },
    {
      name: "authSubject",
      label: "Sign-in name",
      required: true,
      autoCapitalize: "none",
      hint: "Their subject at your single sign-on, exactly as it is there.",
    },
    {
      name: "role",
      label: "Role",
      type: "chips",
      options: wordOptions(ROLES),
      required: true,
    },
    { name: "unitIds", label: "Units", type: UnitField, multiple: true },
    { name: "canCosign", label: "May co-sign high-alert doses", type: "check" },
    {
      name: "badgeCode",
      label: "Badge code",
      type: CodeField,
      subject: "badge",
      printable: true,
      when: ({ removeBadge }) => !removeBadge,
      // A stray space must not take the old badge away.
      toInput: (code) => code?.trim() || undefined,
      propsFor: (values, saved) => ({
        hint: saved?.hasBadge
          ? "A badge is set, and its code is never shown. Enter a new one to replace it."
          : "It cannot be read back once it is saved.",
      }),
    },
    {
      name: "removeBadge",
      label: "Cancel their badge",
      type: "check",
      toValue: () => false,
      when: (values, saved) => Boolean(saved?.hasBadge),
    },
    { name: "active", label: "May sign in", type: "check", when: onceSaved },
  ],
});
