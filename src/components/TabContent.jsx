import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import ScrollContent from "./ScrollContent";

/** A tab's scrolling body. A press on the selected tab scrolls it to the top. */
const TabContent = ({ ...scrollViewProps }) => {
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <ScrollContent ref={scrollViewRef} hasBottomBar {...scrollViewProps} />
  );
};

export default TabContent;
