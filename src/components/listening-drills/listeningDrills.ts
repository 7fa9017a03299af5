import type { IconName } from "@/components/ui/Icon";
import type { ListeningDrill } from "@/data/generated";
import type { UnitColour } from "@/theme/tokens";

/** An option shows a word in kana, a word with its pitch line, a figure, or a sentence. */
export type OptionStyle = "kana" | "pitch" | "figure" | "sentence";

type DrillDetails = {
  title: string;
  description: string;
  icon: IconName;
  colour: UnitColour;
  question: string;
  /** Shown after a miss, when the question has no note of its own. */
  tip: string;
  optionStyle: OptionStyle;
};

export const LISTENING_DRILLS: Record<ListeningDrill, DrillDetails> = {
  long_vowel: {
    title: "Long vowels",
    description: "obasan or obāsan",
    icon: "arrow-expand-horizontal",
    colour: "indigo",
    question: "Which word did you hear?",
    tip: "A long vowel lasts two beats. Tap the beats out as you listen.",
    optionStyle: "kana",
  },
  geminate: {
    title: "Small っ",
    description: "kite or kitte",
    icon: "pause",
    colour: "orange",
    question: "Which word did you hear?",
    tip: "A small っ holds the next consonant for a whole beat.",
    optionStyle: "kana",
  },
  moraic_nasal: {
    title: "The ん beat",
    description: "kani or kan’i",
    icon: "waveform",
    colour: "plum",
    question: "Which word did you hear?",
    tip: "ん (n) is a hum with a whole beat of its own.",
    optionStyle: "kana",
  },
  pitch_accent: {
    title: "Pitch",
    description: "Same sounds, new tune",
    icon: "chart-timeline-variant",
    colour: "green",
    question: "“Kore wa … desu.” Which word?",
    tip: "Listen for where the voice drops. The last dot is the de of desu.",
    optionStyle: "pitch",
  },
  numbers: {
    title: "Numbers",
    description: "14 or 40",
    icon: "numeric",
    colour: "teal",
    question: "Which number did you hear?",
    tip: "Jū is 10, hyaku is 100 and sen is 1,000. A digit before one multiplies it.",
    optionStyle: "figure",
  },
  prices: {
    title: "Prices",
    description: "¥300 or ¥3,000",
    icon: "currency-jpy",
    colour: "gold",
    question: "How much is it?",
    tip: "Jū is 10, hyaku is 100 and sen is 1,000. The biggest comes first.",
    optionStyle: "figure",
  },
  times: {
    title: "Times",
    description: "1:00 or 7:00",
    icon: "clock-outline",
    colour: "indigo",
    question: "What time is it?",
    tip: "The hour comes before ji, and the minutes before fun or pun.",
    optionStyle: "figure",
  },
  contractions: {
    title: "Short forms",
    description: "What was that short for?",
    icon: "content-cut",
    colour: "plum",
    question: "What was that short for?",
    tip: "Listen to the ending, where casual speech drops sounds.",
    optionStyle: "sentence",
  },
};

export const DRILL_GROUPS: { title: string; drills: ListeningDrill[] }[] = [
  {
    title: "Words that sound alike",
    drills: ["long_vowel", "geminate", "moraic_nasal", "pitch_accent"],
  },
  { title: "Everyday speech", drills: ["numbers", "prices", "times", "contractions"] },
];

/** The drills for sounds are named after the issue codes that they practise. */
export function findDrill(issueCode: string | undefined): ListeningDrill | undefined {
  return DRILL_GROUPS.flatMap(({ drills }) => drills).find((drill) => drill === issueCode);
}
