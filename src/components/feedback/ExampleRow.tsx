import type { Line } from "@/data/generated";

import { SentenceRow } from "./SentenceRow";

type Props = { line: Line };

export function ExampleRow({ line }: Props) {
  const overline = line.isSynthetic ? "Example · synthetic voice" : "Example";
  return (
    <SentenceRow
      overline={overline}
      text={line}
      audioKey={line.audioKey}
      playLabel="Play the example"
    />
  );
}
