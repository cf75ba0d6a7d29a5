import ListRow from "./ListRow";
import RadioMark from "./RadioMark";

const RadioRow = ({ isSelected, ...rowProps }) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={<RadioMark isSelected={isSelected} />}
    {...rowProps}
  />
);

export default RadioRow;
