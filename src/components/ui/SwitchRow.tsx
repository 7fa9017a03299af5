import { Switch } from "react-native-paper";

import { ListRow } from "./ListRow";

type Props = {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ title, description, value, onChange }: Props) {
  return (
    <ListRow
      title={title}
      description={description}
      trailing={<Switch aria-label={title} value={value} onValueChange={onChange} />}
    />
  );
}
