import type { Register } from "@/data/generated";

export const REGISTER_LABELS: Record<Register, { name: string; audience: string }> = {
  casual: { name: "Casual", audience: "friends and family" },
  polite: { name: "Polite", audience: "most other people" },
  formal: { name: "Formal", audience: "customers and superiors" },
};
