import { attemptOperation } from "./attempts";
import { practiceEventOperation, profileOperation, progressOperation } from "./learner";
import type { Operation } from "./operation";
import { PHRASE_OPERATIONS } from "./phrases";
import { REVIEW_OPERATIONS } from "./reviews";

const OPERATIONS: Operation[] = [
  attemptOperation,
  practiceEventOperation,
  profileOperation,
  progressOperation,
  ...PHRASE_OPERATIONS,
  ...REVIEW_OPERATIONS,
];

export function findOperation(kind: string): Operation | undefined {
  return OPERATIONS.find((operation) => operation.kind === kind);
}
