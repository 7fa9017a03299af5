import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { LEVEL_OPTIONS } from "@/components/onboarding/profileOptions";
import { AppText } from "@/components/ui/AppText";
import { ListGroup } from "@/components/ui/ListGroup";
import { Section } from "@/components/ui/Section";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import type { Register, ScenarioResponse, SessionOverview } from "@/data/generated";
import { useHasSubscription } from "@/hooks/useHasSubscription";
import { useProfile } from "@/hooks/useProfile";
import { ColourScope } from "@/theme/ColourScope";

import { ScenarioRow } from "./ScenarioRow";
import { ScenarioSheet } from "./ScenarioSheet";

type Props = { scenarios: ScenarioResponse[]; activeSessions: SessionOverview[] };

const REGISTER_FILTERS: { value: Register | null; label: string }[] = [
  { value: null, label: "All" },
  { value: "casual", label: "Casual" },
  { value: "polite", label: "Polite" },
  { value: "formal", label: "Formal" },
];

export function ScenarioList({ scenarios, activeSessions }: Props) {
  const hasSubscription = useHasSubscription();
  const learnerLevel = useProfile()?.level;
  const [register, setRegister] = useState<Register | null>(null);
  const [openScenario, setOpenScenario] = useState<ScenarioResponse | null>(null);
  // A free learner keeps the course's order, which starts with the free scenarios.
  const isFirstLevel = (level: string) => hasSubscription && level === learnerLevel;
  const sections = LEVEL_OPTIONS.map(({ value, label }) => ({
    level: value,
    title: value === learnerLevel ? `${label} · Your level` : label,
    items: scenarios.filter(
      (scenario) =>
        scenario.level === value && (register ?? scenario.register) === scenario.register,
    ),
  }))
    .filter(({ items }) => items.length > 0)
    .sort(
      (first, second) => Number(isFirstLevel(second.level)) - Number(isFirstLevel(first.level)),
    );

  return (
    <>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          Role-play
        </AppText>
        <SegmentedControl
          label="Style"
          options={REGISTER_FILTERS}
          value={register}
          onChange={setRegister}
        />
      </View>
      {sections.length === 0 && (
        <AppText tone="secondary">There are no scenarios in this style yet.</AppText>
      )}
      {sections.map(({ level, title, items }) => (
        <Section key={level} title={title}>
          <ListGroup>
            {items.map((scenario) => (
              <ScenarioRow
                key={scenario.slug}
                scenario={scenario}
                isLocked={scenario.requiresSubscription && !hasSubscription}
                onPress={() => setOpenScenario(scenario)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      {openScenario && (
        <ColourScope unitColour={openScenario.colour}>
          <ScenarioSheet
            scenario={openScenario}
            activeSessionId={
              activeSessions.find(({ scenario }) => scenario === openScenario.slug)?.id
            }
            onClose={() => setOpenScenario(null)}
          />
        </ColourScope>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 8, marginTop: 8 },
});
