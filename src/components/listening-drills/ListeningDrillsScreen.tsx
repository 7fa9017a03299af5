import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { ModeTile } from "@/components/drills/ModeTile";
import { IconBadge } from "@/components/ui/IconBadge";
import { ListGroup } from "@/components/ui/ListGroup";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { StackHeader } from "@/components/ui/StackHeader";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { ColourScope } from "@/theme/ColourScope";
import { GAP } from "@/theme/tokens";

import { DRILL_GROUPS, findDrill, LISTENING_DRILLS } from "./listeningDrills";
import { ListeningRound } from "./ListeningRound";

type Props = StaticScreenProps<{ issueCode?: string } | undefined>;

/** Starts the drill for `issueCode` if it has one, and otherwise lists the drills. */
export function ListeningDrillsScreen({ route }: Props) {
  const drill = findDrill(route.params?.issueCode);
  return drill ? <ListeningRound key={drill} drill={drill} /> : <DrillMenu />;
}

function DrillMenu() {
  const navigation = useNavigation();
  const hasSubscription = useHasSubscription();
  return (
    <Screen header={<StackHeader title="Listening drills" subtitle="Ten questions a round" />}>
      {!hasSubscription && (
        <ListGroup>
          <ListRow
            title="Part of the full course"
            description="Subscribe to open all eight drills"
            leading={<IconBadge name="lock-outline" />}
            onPress={() => navigation.navigate("Paywall", {})}
          />
        </ListGroup>
      )}
      {DRILL_GROUPS.map(({ title, drills }) => (
        <Section key={title} title={title}>
          <View style={styles.tiles}>
            {drills.map((drill) => (
              <ColourScope key={drill} unitColour={LISTENING_DRILLS[drill].colour}>
                <ModeTile
                  {...LISTENING_DRILLS[drill]}
                  onPress={() => navigation.navigate("ListeningRound", { drill })}
                />
              </ColourScope>
            ))}
          </View>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
});
