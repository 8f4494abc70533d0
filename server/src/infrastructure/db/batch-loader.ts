import { setImmediate } from 'node:timers/promises';

interface Batch<Input, Output> {
  inputs: [Input, ...Input[]];
  outputs: Promise<Output[]>;
}

/**
 * Combines the calls of one event loop iteration that have the same key into one call of `runBatch`,
 * which returns one output per input, in order. Nothing is cached, and a lone call is not delayed.
 */
export function createGroupedLoader<Input, Output>(
  getKey: (input: Input) => string,
  runBatch: (inputs: [Input, ...Input[]]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const openBatches = new Map<string, Batch<Input, Output>>();

  async function runOnNextIteration(key: string, inputs: [Input, ...Input[]]): Promise<Output[]> {
    await setImmediate();
    openBatches.delete(key);
    return runBatch(inputs);
  }

  return async input => {
    const key = getKey(input);
    let batch = openBatches.get(key);
    if (batch) {
      batch.inputs.push(input);
    } else {
      const inputs: [Input, ...Input[]] = [input];
      batch = { inputs, outputs: runOnNextIteration(key, inputs) };
      openBatches.set(key, batch);
    }
    const index = batch.inputs.length - 1;
    return (await batch.outputs)[index] as Output;
  };
}

/** A grouped loader in which all calls have the same key. */
export function createBatchLoader<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  return createGroupedLoader(() => '', runBatch);
}
