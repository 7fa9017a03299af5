import { StackActions, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { startTrial } from "@/data/billing";
import { describeError } from "@/data/errors";

type Props = { lessonId: string; isPrimary: boolean; isDisabled: boolean };

export function TrialButton({ lessonId, isPrimary, isDisabled }: Props) {
  const navigation = useNavigation();
  const trial = useMutation({
    mutationFn: () => startTrial(lessonId),
    onSuccess() {
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace("Lesson", { lessonId }));
    },
  });
  return (
    <>
      {trial.error && <Notice message={describeError(trial.error)} />}
      <Button
        label="Try this lesson free"
        variant={isPrimary ? "filled" : "tonal"}
        isLoading={trial.isPending}
        isDisabled={isDisabled}
        onPress={() => trial.mutate()}
      />
    </>
  );
}
