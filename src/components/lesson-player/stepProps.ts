import type { ReactNode } from "react";

export type StepProps<Step> = { step: Step; header: ReactNode; onContinue: () => void };
