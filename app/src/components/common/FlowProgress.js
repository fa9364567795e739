import { Fragment } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import Icon from "./Icon";

/** One circle for each of `icons`; those before `current` are ticked. */
const FlowProgress = ({ icons, current }) => (
  <View
    accessible
    role="img"
    aria-label={`Step ${current + 1} of ${icons.length}`}
    style={styles.steps}
  >
    {icons.map((icon, index) => {
      const reached = index <= current;
      const fill = {
        backgroundColor: reached ? colors.action : colors.divider,
      };
      return (
        <Fragment key={index}>
          {index > 0 && <View style={[styles.link, fill]} />}
          <View style={[styles.circle, fill]}>
            <Icon
              name={index < current ? "checkmark" : icon}
              size={16}
              color={reached ? colors.onAction : colors.inkMuted}
            />
          </View>
        </Fragment>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  steps: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingBottom: space.m,
  },
  circle: {
    width: 30,
    height: 30,
    borderRadius: 15,
    alignItems: "center",
    justifyContent: "center",
  },
  link: { width: 20, height: 2 },
});

export default FlowProgress;
