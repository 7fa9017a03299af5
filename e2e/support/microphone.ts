import { readFileSync } from "node:fs";
import path from "node:path";

import type { Page } from "@playwright/test";

import { SERVER_DIRECTORY } from "./environment";

type MicrophoneGlobals = { queuedClip?: string };

/** Runs in the page. Chromium's own fake capture device loops one file and distorts it. */
export function installMicrophone() {
  let context: AudioContext;
  let destination: MediaStreamAudioDestinationNode;

  navigator.mediaDevices.getUserMedia = async () => {
    if ((await navigator.permissions.query({ name: "microphone" })).state !== "granted") {
      throw new DOMException("Permission denied", "NotAllowedError");
    }
    context = new AudioContext();
    destination = context.createMediaStreamDestination();
    // Faint noise, as a real microphone has. Digital silence would be dropped from the file.
    const noise = context.createBuffer(1, context.sampleRate, context.sampleRate);
    noise
      .getChannelData(0)
      .forEach((_, index, samples) => (samples[index] = (Math.random() - 0.5) / 2000));
    const source = new AudioBufferSourceNode(context, { buffer: noise, loop: true });
    source.connect(destination);
    source.start();
    return destination.stream;
  };

  const startRecorder = MediaRecorder.prototype.start;
  MediaRecorder.prototype.start = function (timeslice) {
    startRecorder.call(this, timeslice);
    const { queuedClip } = globalThis as MicrophoneGlobals;
    if (!queuedClip) return;
    const bytes = Uint8Array.from(atob(queuedClip), (character) => character.charCodeAt(0));
    void context.decodeAudioData(bytes.buffer).then((buffer) => {
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(destination);
      source.start(context.currentTime + 0.1);
    });
  };
}

/**
 * Holds the record button while `clip` plays into the microphone. `clip` is a file in the server's
 * speech fixtures, an absolute path, or null for silence.
 */
export async function recordClip(page: Page, clip: string | null, holdMilliseconds = 3000) {
  const clipPath = clip && path.resolve(SERVER_DIRECTORY, "tests/fixtures/speech", clip);
  await page.evaluate(
    (content) => Object.assign(globalThis, { queuedClip: content }) && undefined,
    clipPath && readFileSync(clipPath, "base64"),
  );
  await page.getByRole("button", { name: "Hold to speak" }).last().hover();
  await page.mouse.down();
  await page.getByText("Release to").waitFor();
  await page.waitForTimeout(holdMilliseconds);
  await page.mouse.up();
}
