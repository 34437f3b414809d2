import { interceptStorage } from '../../dev/fakes/interceptedStorage';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';

/** In-memory storage that records its calls and fails on request. */
export function createFaultyStorage(pairs) {
  const values = new Map(pairs);
  const calls = [];
  let intercept = () => {};

  /** Fails the write that follows `skipCount` successful ones, and every later call if `isFatal`. */
  function armWriteFailure(skipCount, isFatal) {
    let writeCount = 0;
    intercept = ({ type }) => {
      if (type === 'write') writeCount += 1;
      const isFailing = isFatal
        ? writeCount > skipCount
        : type === 'write' && writeCount === skipCount + 1;
      if (isFailing) throw new Error('Simulated write failure');
    };
  }

  return {
    ...interceptStorage(createMemoryStorage(values), (call) => {
      calls.push(call);
      return intercept(call);
    }),
    values,
    calls,
    countCalls: (type) => calls.filter((call) => call.type === type).length,
    failWrite: (skipCount = 0) => armWriteFailure(skipCount, false),
    killProcessAtWrite: (skipCount) => armWriteFailure(skipCount, true),
    failReads() {
      intercept = ({ type }) => {
        if (type === 'read') throw new Error('Simulated read failure');
      };
    },
    /** Suspends every call until the returned function runs. */
    suspendCalls() {
      let resume;
      const suspension = new Promise((resolve) => (resume = resolve));
      intercept = () => suspension;
      return resume;
    },
    clearFaults() {
      intercept = () => {};
    },
  };
}
