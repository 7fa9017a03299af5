import { PitchLine } from "./PitchLine";

type Props = { spacing?: number; isKanaHidden?: boolean };

const HANASEBA_MORAE = [
  { kana: "は", isHigh: false },
  { kana: "な", isHigh: true },
  { kana: "せ", isHigh: false },
  { kana: "ば", isHigh: false },
];

export function BrandMark(props: Props) {
  return <PitchLine morae={HANASEBA_MORAE} {...props} />;
}
