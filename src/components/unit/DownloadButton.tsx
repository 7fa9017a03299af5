import prettyBytes from "pretty-bytes";
import { useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import type { LessonSummary } from "@/data/generated";
import { useDownloadRecord } from "@/hooks/useDownloadRecord";
import { isCurrent, isDownloaded, type DownloadRecord } from "@/stores/downloads/records";
import {
  cancelDownloads,
  downloadLesson,
  removeDownloads,
  useTransfersStore,
  type Transfer,
} from "@/stores/downloads/transfers";
import { useAppTheme } from "@/theme/theme";
import { RADIUS } from "@/theme/tokens";

type Props = { lesson: LessonSummary };

type Appearance = {
  icon: IconName;
  caption: string;
  /** Precedes the lesson's title in the accessible label. */
  verb: string;
  colour: "onSurfaceVariant" | "primary" | "error";
};

function getAppearance(
  lesson: LessonSummary,
  record: DownloadRecord | undefined,
  transfer: Transfer | undefined,
): Appearance {
  if (transfer) {
    const { fraction } = transfer;
    const caption = fraction === null ? "Waiting" : `${Math.floor(fraction * 100)}%`;
    return { icon: "progress-close", caption, verb: "Cancel download of", colour: "primary" };
  }
  const colour = "onSurfaceVariant";
  if (!record)
    return {
      icon: "download",
      caption: prettyBytes(lesson.downloadBytes),
      verb: "Download",
      colour,
    };
  if (isCurrent(record, lesson))
    return { icon: "check-circle-outline", caption: "Saved", verb: "Remove download of", colour };
  if (isDownloaded(record))
    return { icon: "update", caption: "Update", verb: "Update download of", colour: "primary" };
  return { icon: "reload-alert", caption: "Retry", verb: "Retry download of", colour: "error" };
}

export function DownloadButton({ lesson }: Props) {
  const { colors } = useAppTheme();
  const record = useDownloadRecord(lesson.id);
  const transfer = useTransfersStore((transfers) => transfers[lesson.id]);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { icon, caption, verb, colour } = getAppearance(lesson, record, transfer);

  function handlePress() {
    if (transfer) void cancelDownloads([lesson.id]);
    else if (isCurrent(record, lesson)) setIsConfirmingRemoval(true);
    else void downloadLesson(lesson.id);
  }

  function confirmRemoval() {
    setIsConfirmingRemoval(false);
    void removeDownloads([lesson.id]);
  }

  return (
    <>
      <Touchable
        aria-label={`${verb} ${lesson.title}, ${caption}`}
        style={styles.button}
        onPress={handlePress}
      >
        <Icon name={icon} size={22} colour={colors[colour]} />
        <AppText variant="footnote" maxFontSizeMultiplier={1.4} style={{ color: colors[colour] }}>
          {caption}
        </AppText>
      </Touchable>
      {isConfirmingRemoval && (
        <ConfirmSheet
          title="Remove this download?"
          message={`“${lesson.title}” will need a connection. Your progress stays.`}
          confirmLabel="Remove download"
          onConfirm={confirmRemoval}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 52,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: RADIUS,
  },
});
