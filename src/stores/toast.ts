import { create } from "zustand";

type ToastAction = { label: string; onPress: () => void };
type Toast = { id: number; message: string; action?: ToastAction };

type ToastState = {
  toast: Toast | null;
  /** The app and each open sheet can draw the toast; the last one is on top, so it does. */
  hostIds: string[];
};

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

/** Returns the function that unregisters the host. */
export function registerToastHost(hostId: string): () => void {
  useToastStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useToastStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

let nextToastId = 0;

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
