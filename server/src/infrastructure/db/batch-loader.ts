interface WaitingCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Combines the calls of one event loop iteration into one call of `runBatch`, which returns one
 * output per input, in order. Nothing is cached, and a single call is not delayed.
 */
export function createBatchLoader<Input, Output>(
  runBatch: (inputs: Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  let waitingCalls: WaitingCall<Input, Output>[] = [];

  function dispatchBatch(): void {
    const calls = waitingCalls;
    waitingCalls = [];
    runBatch(calls.map(call => call.input)).then(
      outputs => calls.forEach((call, index) => call.resolve(outputs[index] as Output)),
      (error: unknown) => calls.forEach(call => call.reject(error)),
    );
  }

  return input =>
    new Promise((resolve, reject) => {
      if (waitingCalls.push({ input, resolve, reject }) === 1) setImmediate(dispatchBatch);
    });
}
