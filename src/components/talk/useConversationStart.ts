import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";

import { startConversation } from "@/data/conversations";
import { isPaymentRequired } from "@/data/errors";
import type { SessionRequest } from "@/data/generated";

/** Starts a session and opens it. */
export function useConversationStart(onStarted?: () => void) {
  const navigation = useNavigation();
  return useMutation({
    mutationFn: (choice: Omit<SessionRequest, "id">) =>
      startConversation({ ...choice, id: randomUUID() }),
    onSuccess({ id }) {
      onStarted?.();
      navigation.navigate("Conversation", { sessionId: id });
    },
    onError(error) {
      if (isPaymentRequired(error)) navigation.navigate("Paywall", {});
    },
  });
}
