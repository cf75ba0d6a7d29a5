import LiveText from "./LiveText";
import { formatFetchAge } from "./widgetContent";

const AgeText = ({ account: { showsAge, fetchedAt } }) =>
  showsAge && (
    <LiveText
      size={11}
      formatText={(clock) => formatFetchAge(fetchedAt, clock)}
    />
  );

export default AgeText;
