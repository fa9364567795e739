import { ADMIN } from "../../constant/roles";
import RecordFormScreen from "./RecordFormScreen";
import RecordListScreen from "./RecordListScreen";

export const withProps = (Component, fixed) =>
  function WithProps(props) {
    return <Component {...fixed} {...props} />;
  };

/** The routes of a described record, such as "UnitRecords" and "UnitForm". */
export const recordScreens = (description) => {
  const route = (suffix, Screen, adminMenu) => ({
    name: `${description.name}${suffix}`,
    component: withProps(Screen, { description }),
    roles: ADMIN,
    patientData: description.patientData,
    adminMenu,
  });
  return description.single
    ? [route("Form", RecordFormScreen, description.menu)]
    : [
        route("Records", RecordListScreen, description.menu),
        route("Form", RecordFormScreen),
      ];
};
