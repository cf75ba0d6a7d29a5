import { FlexWidget } from "react-native-android-widget";
import { createLinkProps } from "./clickActions";
import Label from "./Label";
import { FRAME_STYLE, limitFontScale, WIDGET_PADDING } from "./widgetLayout";

const LAYOUT_SIZE = { minWidth: 125, minHeight: 100 };

const MessageWidget = ({ context: widgetContext, title, message }) => {
  const context = limitFontScale(widgetContext, LAYOUT_SIZE);
  return (
    <FlexWidget
      {...createLinkProps()}
      accessibilityLabel={`Leeway. ${title}. ${message}`}
      style={{ ...styles.frame, backgroundColor: context.colors.surface }}
    >
      <Label context={context} variant="title" text={title} />
      <Label
        context={context}
        variant="caption"
        text={message}
        maxLines={3}
        style={styles.message}
      />
    </FlexWidget>
  );
};

const styles = {
  frame: {
    ...FRAME_STYLE,
    padding: WIDGET_PADDING,
    alignItems: "center",
    justifyContent: "center",
  },
  message: { marginTop: 2, textAlign: "center" },
};

export default MessageWidget;
