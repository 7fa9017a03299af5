import Svg, { Circle, Path, Polyline } from "react-native-svg";

import type { MoraFeedback } from "@/data/generated";
import { useAppTheme } from "@/theme/theme";

import { useBeatWidth } from "./BeatCell";

type Props = { morae: MoraFeedback[] };

const HEIGHT = 52;
const MIDDLE_Y = HEIGHT / 2;
const TARGET_AMPLITUDE = 16;
/** The semitones from the speaker's median that are drawn at the height of a target dot. */
const SEMITONE_AMPLITUDE = 3.5;
const MARGIN = 3;

function getSemitoneY(semitone: number): number {
  const y = MIDDLE_Y - (semitone / SEMITONE_AMPLITUDE) * TARGET_AMPLITUDE;
  return Math.max(MARGIN, Math.min(HEIGHT - MARGIN, y));
}

/** An SVG path through the voiced samples, with a gap wherever the voice stops. */
function buildContourPath(morae: MoraFeedback[], beatWidth: number): string {
  const points = morae.flatMap(({ semitones }, moraIndex) =>
    (semitones.length > 0 ? semitones : [null]).map((semitone, sampleIndex) => {
      const x = (moraIndex + (sampleIndex + 0.5) / semitones.length) * beatWidth;
      return semitone === null ? null : `${x.toFixed(1)} ${getSemitoneY(semitone).toFixed(1)}`;
    }),
  );
  return points
    .map((point, index) => (point ? `${points[index - 1] ? "L" : "M"}${point}` : ""))
    .join("");
}

/** The learner's pitch over the target pattern of one phrase. */
export function PitchPlot({ morae }: Props) {
  const { colors } = useAppTheme();
  const beatWidth = useBeatWidth();
  const dots = morae.flatMap(({ isHigh, verdict }, index) =>
    verdict === "inserted"
      ? []
      : [
          {
            x: (index + 0.5) * beatWidth,
            y: MIDDLE_Y + (isHigh ? -TARGET_AMPLITUDE : TARGET_AMPLITUDE),
          },
        ],
  );
  return (
    <Svg width={morae.length * beatWidth} height={HEIGHT}>
      <Polyline
        points={dots.map(({ x, y }) => `${x},${y}`).join(" ")}
        stroke={colors.outline}
        strokeWidth={2}
        fill="none"
      />
      {dots.map(({ x, y }) => (
        <Circle key={x} cx={x} cy={y} r={4} fill={colors.outline} />
      ))}
      <Path
        d={buildContourPath(morae, beatWidth)}
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
