import Info from "lucide-react-native/icons/info";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@assets/layout";
import InfoItem from "@components/InfoItem";
import ListCard from "@components/ListCard";
import Notice from "@components/Notice";
import PillButton from "@components/PillButton";
import Screen from "@components/Screen";
import Section from "@components/Section";
import SegmentedControl from "@components/SegmentedControl";
import TabContent from "@components/TabContent";
import TabHeader from "@components/TabHeader";
import LockScreenPanel from "@components/widgets/LockScreenPanel";
import LockScreenWidgets from "@components/widgets/LockScreenWidgets";
import { useDeepSelector } from "@hooks/useDeepSelector";
import { useServices } from "@hooks/useServices";
import { ROUTES } from "@navigation/routeNames";
import { selectGalleryEntry } from "./galleryEntry";
import { GALLERY_SECTIONS } from "./gallerySections";
import StepsCard from "./StepsCard";
import WidgetGrid from "./WidgetGrid";

const InfoCard = ({ items }) => (
  <ListCard>
    {items.map((item) => (
      <InfoItem key={item.title} style={styles.infoItem} {...item} />
    ))}
  </ListCard>
);

const WidgetsScreen = ({ navigation }) => {
  const sections = GALLERY_SECTIONS[useServices().platformName];
  const [sectionValue, setSectionValue] = useState(sections[0].value);
  const entry = useDeepSelector(selectGalleryEntry);
  const { steps, rows, legend, relatedFeatures } = sections.find(
    ({ value }) => value === sectionValue,
  );

  return (
    <Screen>
      <TabHeader title="Widgets" />
      {sections.length > 1 && (
        <View style={styles.sectionControl}>
          <SegmentedControl
            label="Widget location"
            options={sections}
            value={sectionValue}
            onChange={setSectionValue}
          />
        </View>
      )}
      <TabContent key={sectionValue} testID="widget-gallery">
        {entry.isSample && (
          <Notice
            icon={Info}
            title="Sample data"
            body="Add an account to see your own usage here."
          >
            <PillButton
              title="Add account"
              variant="onTint"
              isCompact
              onPress={() => navigation.navigate(ROUTES.addAccount)}
            />
          </Notice>
        )}
        <StepsCard steps={steps} />

        {sectionValue === "lockScreen" ? (
          <LockScreenPanel>
            <LockScreenWidgets entry={entry} />
          </LockScreenPanel>
        ) : (
          <WidgetGrid
            rows={rows}
            entry={entry}
            isWatch={sectionValue === "watch"}
          />
        )}
        {legend && <InfoCard items={legend} />}
        {relatedFeatures && (
          <Section title="Also on your iPhone">
            <InfoCard items={relatedFeatures} />
          </Section>
        )}
      </TabContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  sectionControl: {
    marginHorizontal: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: 2,
  },
  infoItem: { paddingVertical: spacing.md },
});

export default WidgetsScreen;
