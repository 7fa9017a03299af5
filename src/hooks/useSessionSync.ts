import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";

import { watchServerEvents } from "@/data/events";
import { useIsOnline } from "@/stores/connection";
import { retryDelivery, startDelivery, stopDelivery } from "@/stores/outbox/delivery";

/** Runs the outbox and the WebSocket while a learner is signed in. */
export function useSessionSync(): void {
  const isOnline = useIsOnline();

  useEffect(() => {
    startDelivery();
    const subscriptions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isAvailable) => isAvailable && retryDelivery()),
    );
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stopDelivery();
    };
  }, []);

  useEffect(() => (isOnline ? watchServerEvents() : undefined), [isOnline]);
}
