import { useState, type ComponentProps } from "react";

import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

type Props = ComponentProps<typeof TextField>;

export function PasswordField(props: Props) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={isVisible ? "Hide characters" : "Show characters"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
