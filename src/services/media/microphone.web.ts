import type { OpenMicrophone } from './captured';

// expo-av's web recorder drops its data when the browser, not the app, ends the recording.

export async function openMicrophone(): Promise<OpenMicrophone> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 48_000 });
  const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
  recorder.start();
  const startedAt = performance.now();

  return {
    read: async () => ({ live: recorder.state === 'recording', seconds: (performance.now() - startedAt) / 1000 }),
    async close() {
      recorder.stop();
      const blob = await recorded;
      stream.getTracks().forEach((track) => track.stop());
      if (blob.size === 0) return undefined;
      return { uri: URL.createObjectURL(blob), mimeType: blob.type.replace(/;.*/, '') };
    },
  };
}
