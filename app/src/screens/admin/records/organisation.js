import { organisationChanges } from "@bedside/rules/forms/records";
import TimeZoneField from "../../../components/admin/TimeZoneField";
import {
  changeOrganisation,
  organisationQuery,
} from "../../../services/recordService";
import { describe } from "./describe";

export default describe({
  noun: "organisation",
  single: true,
  menu: {
    title: "Name and time zone",
    detail: "The clock that every screen follows",
    icon: "globe-outline",
  },
  changes: organisationChanges,
  queryOf: () => organisationQuery,
  change: changeOrganisation,
  summarise: ({ name, timeZone }) => ({ title: name, details: [timeZone] }),
  fields: [
    { name: "name", label: "Name", required: true },
    {
      name: "timeZone",
      label: "Time zone",
      type: TimeZoneField,
      required: true,
      hint: "Such as Europe/London. Every time in the app is shown and entered in it.",
    },
  ],
});
