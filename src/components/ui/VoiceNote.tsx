import type { Line } from "@/data/generated";

import { AppText } from "./AppText";

type Props = { line: Line; isCentred?: boolean };

/** Says whether the audio of `line` is synthesised or a person's recording. */
export function VoiceNote({ line, isCentred }: Props) {
  return (
    <AppText variant="footnote" tone="secondary" isCentred={isCentred}>
      {line.isSynthetic ? "Synthetic voice" : "Recorded voice"}
    </AppText>
  );
}
