import { sleep } from "@/utils/time";

import type { Recorder, RecorderStatus } from "./recorder";

export type RecordingResult =
  | { outcome: "recorded"; uri: string }
  | { outcome: "too_short" | "silent" | "interrupted"; uri: string | null };

const MINIMUM_MILLISECONDS = 1000;
const MAXIMUM_MILLISECONDS = 60_000;
const METER_INTERVAL_MILLISECONDS = 70;
/** About one mora of slow speech: a thumb that lifts with the last sound would cut it off. */
const TAIL_MILLISECONDS = 200;
/** In dBFS. Lower than quiet speech at arm's length, because the server judges what is close. */
const SILENCE_THRESHOLD = -50;

/** Some devices report a constant level, so a meter that never moves proves nothing. */
function isSilent(levels: number[]): boolean {
  return new Set(levels).size > 1 && Math.max(...levels) < SILENCE_THRESHOLD;
}

/** Records until `releaseSignal` aborts, the time limit is reached, or the system stops it. */
export async function captureRecording(
  recorder: Recorder,
  releaseSignal: AbortSignal,
  onStatus: (status: RecorderStatus) => void,
): Promise<RecordingResult> {
  await recorder.start();
  const levels: number[] = [];
  let hasStarted = false;
  let status: RecorderStatus;
  while (true) {
    status = recorder.getStatus();
    hasStarted ||= status.isRecording;
    if (status.level !== undefined) levels.push(status.level);
    const isStopped = hasStarted && !status.isRecording;
    if (releaseSignal.aborted || isStopped || status.durationMilliseconds >= MAXIMUM_MILLISECONDS)
      break;
    onStatus(status);
    await sleep(METER_INTERVAL_MILLISECONDS, releaseSignal);
  }
  const isLongEnough = status.durationMilliseconds >= MINIMUM_MILLISECONDS;
  if (status.isRecording && isLongEnough) await sleep(TAIL_MILLISECONDS);
  const uri = await recorder.stop().catch(() => null);
  if (hasStarted && !status.isRecording) return { outcome: "interrupted", uri };
  if (!isLongEnough) return { outcome: "too_short", uri };
  if (uri === null) return { outcome: "interrupted", uri };
  return isSilent(levels) ? { outcome: "silent", uri } : { outcome: "recorded", uri };
}
