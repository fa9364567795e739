import { orderForm } from "@bedside/rules/forms/order";
import { PRIORITIES } from "@bedside/rules/forms/specimenOrder";
import { MINUTE, ms } from "@bedside/rules/time";
import CodeField from "../../../components/admin/CodeField";
import MedOrderField from "../../../components/admin/MedOrderField";
import OrderTextField from "../../../components/admin/OrderTextField";
import RecordField from "../../../components/admin/RecordField";
import TubeField from "../../../components/admin/TubeField";
import { orderLine } from "../../../components/mar/doseWords";
import { createRecord, replaceOrder } from "../../../services/recordService";
import { serverNow } from "../../../services/serverClock";
import { capitalise } from "../../../utils/options";
import { describe } from "./describe";
import medications from "./medications";
import patients from "./patients";

const KINDS = {
  med: "Medication",
  lab: "Lab",
  nursing: "Nursing",
  task: "Task",
};

const STATUS_LOOKS = {
  new: { text: "Not acknowledged", tone: "warning", icon: "time" },
  acknowledged: { tone: "info", icon: "checkmark" },
  active: { tone: "info", icon: "play" },
  completed: { tone: "success", icon: "checkmark-done" },
  cancelled: { icon: "close" },
};

const FREQUENCIES = [
  { value: "0", label: "Once" },
  ...["4", "6", "8", "12"].map((value) => ({ value, label: `${value} h` })),
  { value: "24", label: "Daily" },
];

const partOf = (kind, key, fields) =>
  fields.map((field) => ({
    ...field,
    name: `${key}.${field.name}`,
    when: (values) => values.kind === kind,
  }));

const MEDICATION_FIELDS = partOf("med", "medOrder", [
  {
    name: "medicationId",
    label: "Medication",
    type: RecordField,
    of: medications,
    required: true,
  },
  { name: "dose", label: "Dose", type: "number", required: true },
  {
    name: "doseUnit",
    label: "Dose unit",
    suggestions: ["mg", "mcg", "g", "units", "mL"],
    autoCapitalize: "none",
    required: true,
  },
  {
    name: "route",
    label: "Route",
    suggestions: ["oral", "IV", "subcutaneous", "IM", "inhaled"],
    autoCapitalize: "none",
    required: true,
  },
  { name: "prn", label: "As needed (PRN)", type: "check" },
  {
    name: "frequencyHours",
    label: "Hours between doses",
    type: "number",
    suggestions: FREQUENCIES,
    toValue: (hours) => hours?.toString(),
    required: true,
    propsFor: ({ medOrder }) => ({
      hint: medOrder.prn ? "The shortest gap allowed." : "0 is one dose only.",
    }),
  },
  {
    name: "startAt",
    label: "Start",
    type: "instant",
    required: true,
    hint: "The first dose falls at this time.",
  },
  { name: "endAt", label: "End", type: "instant" },
]);

const SPECIMEN_FIELDS = partOf("lab", "specimenOrder", [
  { name: "test", label: "Test", required: true },
  { name: "tubeType", label: "Tube", type: TubeField, required: true },
  {
    name: "volumeMl",
    label: "Volume",
    type: "number",
    suffix: "mL",
    required: true,
  },
  {
    name: "priority",
    label: "Priority",
    type: "chips",
    options: PRIORITIES.map((value) => ({
      value,
      label: value === "stat" ? "STAT" : capitalise(value),
    })),
  },
  { name: "dueAt", label: "Due", type: "instant", required: true },
  {
    name: "beforeMedOrderId",
    label: "Draw before a dose of",
    type: MedOrderField,
    hint: "For a trough level.",
  },
  {
    name: "labelCode",
    label: "Label code",
    type: CodeField,
    subject: "label",
    hint: "Leave it empty to have one made.",
  },
]);

const blank = () => {
  const now = new Date(Math.floor(serverNow() / MINUTE) * MINUTE).toISOString();
  return {
    medOrder: { prn: false, startAt: now },
    specimenOrder: { priority: "routine", dueAt: now },
  };
};

/**
 * The draft of an order that takes another's place. A start in the past would make doses
 * overdue at once, and "now" could double one, so the admin has to choose it.
 */
export const replacementOf = ({ id, patientId, kind, text, ...order }) => ({
  ...{ replacesId: id, patientId, kind, text },
  ...(order.medOrder && {
    medOrder: {
      ...order.medOrder,
      startAt:
        ms(order.medOrder.startAt) > serverNow()
          ? order.medOrder.startAt
          : null,
    },
  }),
  ...(order.specimenOrder && {
    specimenOrder: { ...order.specimenOrder, labelCode: null },
  }),
});

export default describe({
  noun: "order",
  opens: "Order",
  searchBy: "order, patient or MRN",
  patientData: true,
  menu: {
    leads: true,
    section: "Ward",
    title: "Orders",
    detail: "Place, replace and cancel",
    icon: "clipboard-outline",
  },
  form: orderForm,
  blank,
  createAction: "Place order",
  create: (order, { replacesId }) =>
    replacesId
      ? replaceOrder(replacesId, order)
      : createRecord("orders", order),
  summarise: (order, { timeText }) => ({
    title: order.text,
    subtitle: order.medOrder && orderLine(order.medOrder),
    details: [
      order.patientName && `${order.patientName}, bed ${order.bed}`,
      `ordered ${timeText(order.orderedAt)}`,
    ],
    badges: [
      { text: KINDS[order.kind] },
      { text: capitalise(order.status), ...STATUS_LOOKS[order.status] },
    ],
  }),
  fields: [
    {
      name: "patientId",
      label: "Patient",
      type: RecordField,
      of: patients,
      required: true,
    },
    {
      name: "kind",
      label: "Kind",
      type: "chips",
      options: Object.entries(KINDS).map(([value, label]) => ({
        value,
        label,
      })),
      required: true,
    },
    ...MEDICATION_FIELDS,
    ...SPECIMEN_FIELDS,
    { name: "text", label: "Order text", type: OrderTextField, required: true },
  ],
});
