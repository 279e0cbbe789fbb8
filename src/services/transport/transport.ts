import {
  createDownloadResumable,
  createUploadTask,
  FileSystemSessionType,
  FileSystemUploadType,
  readAsStringAsync,
  type FileSystemUploadOptions,
} from 'expo-file-system/legacy';
import { AppState, Platform } from 'react-native';

import type { MediaFolder } from '../../types/mediaFolder';
import type { DownloadExchange, HttpReply, JsonExchange, Transport, UploadExchange } from '../../types/transport';
import { NoRoomError } from '../../utils/noRoomError';
import { oneAtATime, type TaskLine } from '../../utils/oneAtATime';
import { fileSize } from '../media/localFiles';
import { requireWholeDownload, uriToUpload } from './fileChecks';
import { replyOf, sendForm, sendJson } from './httpExchange';
import { writeMultipartFile } from './multipartFile';
import { sweepScratchFiles, withScratchFile } from './scratchFiles';
import { explainRefusal } from './systemRefusals';

// In its background session iOS waits for a network instead of failing, which would hold up the whole outbox.
const sessionType = FileSystemSessionType.FOREGROUND;
/** More than two minutes of an iPhone's video at the quality that we ask for, even if it could not be shrunk. */
const MOST_BYTES_IN_MEMORY = 64 * 2 ** 20;
// On iOS the library changes its unlocked table of tasks from two threads, so a second task could crash the app.
const inTurn: TaskLine = Platform.OS === 'ios' ? oneAtATime() : (task) => task();

export function createTransport(folder: MediaFolder): Transport {
  void sweepScratchFiles();
  return {
    send,
    upload: async (exchange) => upload(exchange, await uriToUpload(folder, exchange.fileName)),
    download: (exchange) => withScratchFile((scratchUri) => download(exchange, scratchUri, folder)),
  };
}

function send(exchange: JsonExchange): Promise<HttpReply> {
  // Android runs no timers in the background, so there the system must end a stalled call. File tasks always have that.
  const timeout = AppState.currentState === 'background' ? exchange.patienceMs : undefined;
  return sendJson(exchange, timeout).catch(explainRefusal);
}

async function upload(exchange: UploadExchange, fileUri: string): Promise<HttpReply> {
  const { headers, fields: parameters, fileName, mimeType } = exchange;
  if (Platform.OS === 'android') {
    const uploadType = FileSystemUploadType.MULTIPART;
    return postFile(exchange, fileUri, { uploadType, headers, fieldName: 'file', parameters, mimeType });
  }
  // iOS builds a form in memory, which needs no free space. It streams only a plain file, which must be written first.
  if (((await fileSize(fileUri)) ?? 0) <= MOST_BYTES_IN_MEMORY) {
    const file = { uri: fileUri, name: fileName, type: mimeType };
    // React Native's FormData takes a file by its address.
    return sendForm(exchange, (form) => form.append('file', file as unknown as Blob));
  }
  return withScratchFile(async (bodyUri) => {
    const contentType = await writeMultipartFile(exchange, fileUri, bodyUri).catch((error: unknown) => {
      throw new NoRoomError(error);
    });
    const uploadType = FileSystemUploadType.BINARY_CONTENT;
    return postFile(exchange, bodyUri, { uploadType, headers: { ...headers, 'content-type': contentType } });
  });
}

async function postFile(
  { url, signal, onProgress }: UploadExchange,
  fileUri: string,
  options: FileSystemUploadOptions,
): Promise<HttpReply> {
  const task = createUploadTask(url, fileUri, { ...options, httpMethod: 'POST', sessionType }, (progress) =>
    onProgress(progress.totalBytesSent / progress.totalBytesExpectedToSend),
  );
  const result = await inTurn(() => untilAborted(signal, task, () => task.uploadAsync()));
  return replyOf(result, result.body);
}

async function download(
  { url, headers, signal, onProgress, fileName, sizeBytes }: DownloadExchange,
  scratchUri: string,
  folder: MediaFolder,
): Promise<HttpReply> {
  const task = createDownloadResumable(url, scratchUri, { headers, sessionType }, (progress) =>
    onProgress(progress.totalBytesWritten / sizeBytes),
  );
  const result = await inTurn(() => untilAborted(signal, task, () => task.downloadAsync()));
  if (result.status !== 200) return replyOf(result, await readAsStringAsync(scratchUri));
  requireWholeDownload(await fileSize(scratchUri), sizeBytes);
  await folder.adopt(scratchUri, fileName);
  return replyOf(result, '');
}

/** Settles on abort whatever the native task does: a cancelled one resolves with nothing, or never. */
async function untilAborted<Result>(
  signal: AbortSignal,
  task: { cancelAsync(): Promise<void> },
  start: () => Promise<Result | null | undefined>,
): Promise<Result> {
  const aborted = new Promise<undefined>((resolve) => signal.addEventListener('abort', () => resolve(undefined)));
  try {
    const result = signal.aborted ? undefined : await Promise.race([start(), aborted]);
    if (!result) throw new Error('The transfer was stopped');
    return result;
  } finally {
    // Does nothing to a task that has ended, except drop its progress listener.
    await task.cancelAsync();
  }
}
