import Screen from "@components/Screen";
import TabHeader from "@components/TabHeader";

const WidgetsScreen = () => (
  <Screen>
    <TabHeader title="Widgets" />
  </Screen>
);

export default WidgetsScreen;
