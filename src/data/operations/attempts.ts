import { z } from "zod";

import { getServices } from "@/services/services";

import { cacheAttempt } from "../attempts";
import { createUploadFetch } from "../client";
import { ApiError } from "../errors";
import { createAttempt, uploadRecording, type AttemptRequest } from "../generated";
import { zAttemptRequest } from "../generated/zod.gen";
import { defineOperation } from "./operation";

type QueuedAttempt = { request: AttemptRequest; recordingPath: string | null };

async function uploadRecordingFile(id: string, recordingPath: string): Promise<string> {
  const file = await getServices().documents.findFile(recordingPath);
  if (!file) throw new ApiError("This recording is no longer on your phone.", 410);
  const { key } = await uploadRecording({
    body: { id, file: file.blob },
    fetch: createUploadFetch(file.blob.size),
    // The default serializer sends an expo-file-system File as JSON text.
    bodySerializer: () => {
      const form = new FormData();
      form.append("id", id);
      form.append("file", file.blob);
      return form;
    },
  });
  return key;
}

export const attemptOperation = defineOperation<QueuedAttempt>({
  kind: "attempt",
  noun: "answer",
  schema: z.object({ request: zAttemptRequest, recordingPath: z.string().nullable() }),
  async send({ request, recordingPath }) {
    const audioKey =
      recordingPath === null ? null : await uploadRecordingFile(request.id, recordingPath);
    cacheAttempt(await createAttempt({ body: { ...request, audioKey } }));
  },
  async dispose({ recordingPath }) {
    if (recordingPath !== null) await getServices().documents.removeFile(recordingPath);
  },
});
