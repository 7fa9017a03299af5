import type { ComponentProps } from "react";

import { useAppTheme } from "@/theme/theme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

type Props = ComponentProps<typeof TextField> & {
  value: string;
  onChangeText: (value: string) => void;
};

export function SearchField(props: Props) {
  const { colors } = useAppTheme();
  return (
    <TextField
      isLabelHidden
      isJapanese
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" colour={colors.onSurfaceVariant} />}
      trailing={
        props.value !== "" && (
          <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText("")} />
        )
      }
      {...props}
    />
  );
}
