import { FlexWidget } from "react-native-android-widget";
import Label from "./Label";

/** A value, its unit at half size, and `children`, on one baseline. */
const Numeral = ({ context, value, unit, size, children }) => (
  <FlexWidget style={styles.row}>
    <Label context={context} variant="value" size={size} text={value} />
    {unit && (
      <Label
        context={context}
        variant="header"
        size={size / 2}
        text={unit}
        style={styles.unit}
      />
    )}
    {children}
  </FlexWidget>
);

const styles = {
  row: { flexDirection: "row" },
  unit: { marginLeft: 2 },
};

export default Numeral;
