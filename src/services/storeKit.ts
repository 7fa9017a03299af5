import { requireOptionalNativeModule } from "expo";

import type { Plan } from "@/data/generated";

import type { Price } from "./billing";

export type StoreProof = {
  /** The original transaction's id. */
  subscriptionId: string;
  signedTransaction: string;
  signedRenewalInfo: string | null;
};

/** The native module in modules/store-kit. */
export type StoreKit = {
  /** False when parental controls or device management forbid purchases. */
  canMakePayments(): boolean;
  getPrice(planId: Plan, monthCount: number): Promise<Price>;
  purchase(
    planId: Plan,
    userId: string,
  ): Promise<{ status: "purchased"; proof: StoreProof } | { status: "cancelled" | "pending" }>;
  /** The latest period of each subscription of the Apple Account, ended ones included. */
  listProofs(): Promise<StoreProof[]>;
  finishTransactions(subscriptionId: string): Promise<void>;
  /** Asks the learner to sign in to the store. Resolves to false if they cancel. */
  syncPurchases(): Promise<boolean>;
  addListener(eventName: "onTransactionUpdate", listener: () => void): { remove(): void };
};

/** Returns null on Android. */
export function loadStoreKit(): StoreKit | null {
  return requireOptionalNativeModule<StoreKit>("HanasebaStoreKit");
}
