import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { ApiError } from "@/data/errors";
import type { IdentityConfirmation } from "@/data/generated";

function needsConfirmation(error: Error | null): boolean {
  return error instanceof ApiError && error.code === "confirmation_required";
}

/**
 * Runs an action that needs proof of identity. It is first tried with none, because the server
 * accepts a recent sign-in by code; when it refuses, `isConfirming` asks for an IdentitySheet.
 */
export function useConfirmedAction(run: (confirmation: IdentityConfirmation) => Promise<void>) {
  const [isConfirming, setIsConfirming] = useState(false);
  const mutation = useMutation({
    mutationFn: run,
    onError: (error) => needsConfirmation(error) && setIsConfirming(true),
  });
  return {
    isConfirming,
    isPending: mutation.isPending,
    error: needsConfirmation(mutation.error) ? null : mutation.error,
    submit: (confirmation: IdentityConfirmation = {}) => mutation.mutate(confirmation),
    clearError: mutation.reset,
    cancel() {
      setIsConfirming(false);
      mutation.reset();
    },
  };
}

export type ConfirmedAction = ReturnType<typeof useConfirmedAction>;
