import { FlexWidget } from "react-native-android-widget";
import { PROVIDER_NAMES } from "@domain/providers";
import { joinParts } from "@domain/usageText";
import Label from "./Label";
import Numeral from "./Numeral";

const CompactRecommendation = ({ context, account, text }) => (
  <FlexWidget>
    <Label context={context} variant="header" text={text.note ?? text.title} />
    <Numeral context={context} value={text.value} unit={text.unit} size={21}>
      <Label
        context={context}
        variant="footnote"
        text={text.shortCaption}
        style={styles.caption}
      />
    </Numeral>
    <Label
      context={context}
      variant="name"
      text={joinParts(PROVIDER_NAMES[account.provider], account.name)}
    />
  </FlexWidget>
);

const styles = {
  caption: { marginLeft: 5 },
};

export default CompactRecommendation;
