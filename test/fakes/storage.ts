import type { KeyValueStore } from '@/storage/keyValueStore';

/** An in-memory KeyValueStore that can be set to throw on write. */
export class FakeStorage implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** The number of writes that succeed before every later write throws. */
  remainingWriteCount = Infinity;

  get = (key: string) => this.values.get(key);

  set = (key: string, value: string) => {
    this.countWrite(key);
    this.values.set(key, value);
  };

  remove = (key: string) => {
    this.countWrite(key);
    this.values.delete(key);
  };

  clear = () => {
    this.countWrite('*');
    this.values.clear();
  };

  private countWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`Write failed: key=${key}`);
    this.remainingWriteCount -= 1;
  }
}
