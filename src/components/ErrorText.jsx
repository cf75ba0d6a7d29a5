import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import AppText from "./AppText";

const ErrorText = ({ message, style }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <AppText role="alert" variant="caption" color="critical" style={style}>
      {message}
    </AppText>
  );
};

export default ErrorText;
