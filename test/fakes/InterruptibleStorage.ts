import { MemoryStorage } from '../../dev/memoryStorage';
import type { KeyValuePair } from '../../src/services/KeyValueStorage';

/** Writes pair by pair, as iOS does, and stores nothing once the app counts as killed. */
export class InterruptibleStorage extends MemoryStorage {
  remainingWriteCount = Infinity;

  override async multiSet(pairs: KeyValuePair[]) {
    const writtenPairs = pairs.slice(0, this.remainingWriteCount);
    this.remainingWriteCount -= writtenPairs.length;

    await super.multiSet(writtenPairs);
  }
}
