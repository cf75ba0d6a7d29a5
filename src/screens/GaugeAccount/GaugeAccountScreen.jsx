import { useDispatch, useSelector } from "react-redux";
import ListCard from "@components/ListCard";
import ProviderTile from "@components/ProviderTile";
import RadioRow from "@components/RadioRow";
import Screen from "@components/Screen";
import ScrollContent from "@components/ScrollContent";
import Section from "@components/Section";
import StackHeader from "@components/StackHeader";
import { PROVIDER_NAMES } from "@domain/providers";
import { useServices } from "@hooks/useServices";
import { selectAccounts, selectSettings } from "@redux/selectors";
import { updateSettings } from "@redux/thunks/settingsThunks";

const GaugeAccountScreen = () => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const accounts = useSelector(selectAccounts);
  const { gaugeDefaultAccountId } = useSelector(selectSettings);

  const getChoiceProps = (accountId) => ({
    isSelected: accountId === gaugeDefaultAccountId,
    onPress: () => {
      haptics.trigger("selection");
      dispatch(updateSettings({ gaugeDefaultAccountId: accountId }));
    },
  });

  return (
    <Screen>
      <StackHeader title="Gauge account" />
      <ScrollContent>
        <Section
          title="Single-account widgets show"
          footnote="To show another account in one widget, touch and hold it, then choose Edit Widget."
        >
          <ListCard role="radiogroup">
            <RadioRow
              title="Automatic"
              subtitle="The first account on the Overview"
              {...getChoiceProps(null)}
            />
            {accounts.map(({ id, provider, name }) => (
              <RadioRow
                key={id}
                leading={<ProviderTile provider={provider} size={34} />}
                title={name}
                subtitle={PROVIDER_NAMES[provider]}
                {...getChoiceProps(id)}
              />
            ))}
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
};

export default GaugeAccountScreen;
