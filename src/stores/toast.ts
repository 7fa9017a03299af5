import { create } from "zustand";

type ToastAction = { label: string; onPress: () => void };
type Toast = { id: number; message: string; action?: ToastAction };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

export function showToast(message: string, action?: ToastAction): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, action } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
