import type { Operation } from "./operation";

export const REVIEW_OPERATIONS: Operation[] = [];
