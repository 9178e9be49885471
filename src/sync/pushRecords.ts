import { pushChanges } from '../api/generated';
import { applyPushResult, type PushResult } from './applyPushResult';
import { PageBuffer } from './PageBuffer';
import { sliceBatch } from './pendingRecords';
import { assertRunActive, commitToStore, type SyncRun } from './syncRun';
import { decodeBatch, encodeBatch, listRecords, type RecordBatch } from './wireFormat';

async function sendBatch(run: SyncRun, batch: RecordBatch): Promise<PushResult> {
  assertRunActive(run);
  const { client, signal } = run;
  const { data } = await pushChanges({ client, signal, body: encodeBatch(batch) });

  return { sent: batch, stored: decodeBatch(data), rejectedRecords: data.rejectedRecords };
}

/** Sends `records` in batches. The acknowledgements that arrived before a failure are kept. */
export async function pushRecords(run: SyncRun, records: RecordBatch): Promise<void> {
  const totalCount = listRecords(records).length;
  const buffer = new PageBuffer<PushResult>((results) =>
    commitToStore(run, (draft) => results.forEach((result) => applyPushResult(run, draft, result))),
  );

  try {
    for (let start = 0; start < totalCount; start += run.pushBatchSize) {
      if (totalCount > run.pushBatchSize) {
        run.onProgress({ direction: 'upload', recordCount: start, totalCount });
      }

      buffer.addPage(await sendBatch(run, sliceBatch(records, start, start + run.pushBatchSize)));
    }
  } finally {
    buffer.flushPages();
  }
}
