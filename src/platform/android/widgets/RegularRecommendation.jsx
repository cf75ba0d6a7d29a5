import { FlexWidget } from "react-native-android-widget";
import { METERED_PRODUCTS, PROVIDER_NAMES } from "@domain/providers";
import { joinParts } from "@domain/usageText";
import Label from "./Label";
import Numeral from "./Numeral";
import { WIDGET_PADDING } from "./widgetLayout";

// The library cannot measure text, so these estimate Roboto's metrics, in em.
const LINE_HEIGHT = 1.33;
const DIGIT_WIDTH = 0.6;
const LETTER_WIDTH = 0.5;

const MAX_VALUE_SIZE = 60;
const MAX_NOTE_SIZE = 11;
// The widget's height without the value and the note.
const RESERVED_HEIGHT = 126;

const getFontSizes = ({ width, height, fontScale }, { value, note }) => {
  const textWidth = (width - 2 * WIDGET_PADDING) / fontScale;
  const noteSize = note
    ? Math.min(MAX_NOTE_SIZE, textWidth / (note.length * LETTER_WIDTH))
    : 0;
  const valueSize = Math.min(
    MAX_VALUE_SIZE,
    // The unit counts as one digit.
    textWidth / ((value.length + 1) * DIGIT_WIDTH),
    (height / fontScale - RESERVED_HEIGHT) / LINE_HEIGHT - noteSize,
  );
  return { noteSize, valueSize };
};

const RegularRecommendation = ({ context, account, text }) => {
  const { provider, name } = account;
  const { title, value, unit, caption, note } = text;
  const { noteSize, valueSize } = getFontSizes(context, text);
  return (
    <FlexWidget style={styles.container}>
      <Label context={context} variant="header" text={title} />
      <FlexWidget style={styles.valueArea}>
        <Numeral context={context} value={value} unit={unit} size={valueSize} />
        <Label context={context} variant="caption" text={caption} />
        {note && (
          <Label context={context} variant="name" size={noteSize} text={note} />
        )}
      </FlexWidget>
      <Label
        context={context}
        variant="title"
        text={PROVIDER_NAMES[provider]}
      />
      <Label
        context={context}
        variant="caption"
        text={joinParts(name, METERED_PRODUCTS[provider])}
      />
    </FlexWidget>
  );
};

const styles = {
  container: { width: "match_parent", height: "match_parent" },
  valueArea: { width: "match_parent", flex: 1, height: 0 },
};

export default RegularRecommendation;
