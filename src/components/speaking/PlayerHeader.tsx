import { useState } from "react";

import { IconButton } from "@/components/ui/IconButton";
import { PreferenceControls } from "@/components/ui/PreferenceControls";
import { Sheet } from "@/components/ui/Sheet";
import { StackHeader } from "@/components/ui/StackHeader";
import { StepIndicator } from "@/components/ui/StepIndicator";

type Props = { stepIndex: number; stepCount: number };

export function PlayerHeader({ stepIndex, stepCount }: Props) {
  const [areOptionsOpen, setAreOptionsOpen] = useState(false);
  return (
    <>
      <StackHeader
        exit="close"
        action={
          <IconButton
            icon="tune-variant"
            label="Text and audio"
            onPress={() => setAreOptionsOpen(true)}
          />
        }
      >
        <StepIndicator stepIndex={stepIndex} stepCount={stepCount} />
      </StackHeader>
      {areOptionsOpen && (
        <Sheet title="Text and audio" onClose={() => setAreOptionsOpen(false)}>
          <PreferenceControls />
        </Sheet>
      )}
    </>
  );
}
