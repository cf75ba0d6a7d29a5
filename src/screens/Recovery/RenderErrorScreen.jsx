import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import EmptyState from "@components/EmptyState";
import PillButton from "@components/PillButton";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";

const RenderErrorScreen = ({ resetErrorBoundary }) => (
  <Screen>
    <ScrollContent>
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        body="Leeway couldn't show this screen. Your accounts and logins are safe."
      >
        <PillButton
          title="Back to Overview"
          onPress={() => resetErrorBoundary()}
        />
      </EmptyState>
    </ScrollContent>
  </Screen>
);

export default RenderErrorScreen;
