import FirstSteps from "../../components/admin/FirstSteps";
import LinkCard from "../../components/common/LinkCard";
import Screen from "../../components/common/Screen";
import Section from "../../components/common/Section";
import { openScreen } from "../../navigation/navigationRef";

const SECTIONS = ["Ward", "Catalogue", "Reports", "Organisation"];

const routesIn = (section) =>
  // Required on use, because that list holds this very screen.
  require("../../navigation/routes")
    .ROUTES.filter(
      ({ adminMenu }) =>
        adminMenu && (adminMenu.section ?? "Organisation") === section,
    )
    .sort((a, b) => (b.adminMenu.leads ?? 0) - (a.adminMenu.leads ?? 0));

const AdminScreen = () => (
  <Screen title="Admin">
    <FirstSteps />
    {SECTIONS.map((section) => (
      <Section key={section} title={section}>
        {routesIn(section).map(({ name, adminMenu }) => (
          <LinkCard
            key={name}
            {...adminMenu}
            onPress={() => openScreen(name)}
          />
        ))}
      </Section>
    ))}
  </Screen>
);

export default AdminScreen;
