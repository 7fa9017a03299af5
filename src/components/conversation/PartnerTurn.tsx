import { memo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { LookupText } from "@/components/dictionary/LookupText";
import { IconButton } from "@/components/ui/IconButton";
import type { TurnResponse } from "@/data/generated";
import { usePreferencesStore } from "@/stores/preferences";

import { Bubble } from "./Bubble";
import { ListenButton } from "./ListenButton";
import { Translation } from "./Translation";

type Props = { turn: TurnResponse };

export const PartnerTurn = memo(function PartnerTurn({ turn }: Props) {
  const { script, isRomajiShown } = usePreferencesStore();
  const isReadingPreferred = script !== "kanji" || isRomajiShown;
  const [readingChoice, setReadingChoice] = useState<boolean | null>(null);
  const [isTranslationShown, setIsTranslationShown] = useState(false);
  const isReadingShown = readingChoice ?? isReadingPreferred;
  const readingScript = isReadingPreferred ? script : "furigana";

  return (
    <Bubble speaker="ai">
      <LookupText
        text={turn.text}
        size={19}
        script={isReadingShown ? readingScript : "kanji"}
        isRomajiShown={isReadingShown && isRomajiShown}
      />
      {isTranslationShown && <Translation turn={turn} />}
      <View style={styles.controls}>
        <ListenButton audioKeys={turn.audioKeys} />
        <IconButton
          icon="furigana-horizontal"
          label={isReadingShown ? "Hide reading" : "Show reading"}
          tone={isReadingShown ? "primary" : "neutral"}
          onPress={() => setReadingChoice(!isReadingShown)}
        />
        <IconButton
          icon="translate"
          label={isTranslationShown ? "Hide translation" : "Show translation"}
          tone={isTranslationShown ? "primary" : "neutral"}
          onPress={() => setIsTranslationShown(!isTranslationShown)}
        />
      </View>
    </Bubble>
  );
});

const styles = StyleSheet.create({
  // The margins line the icons up with the text, although their targets are larger.
  controls: { flexDirection: "row", marginLeft: -10, marginTop: -4, marginBottom: -8 },
});
