import { setTimeout as sleep } from 'node:timers/promises';
import { recordHeartbeat, unlockStaleWorkers } from './heartbeat';
import { startRunnerGroup, type RunnerGroup, type WorkerOptions } from './runner-group';
import { scheduleRecurringJob } from './tasks';

const HEARTBEAT_INTERVAL_MS = 3000;
const STALE_HEARTBEAT_COUNT = 6;

/**
 * Runs jobs until `stop`, and recovers the jobs that a crash or a lost connection left locked.
 *
 * A runner that loses a connection can hold locks that it no longer knows about. It is therefore
 * replaced: its heartbeat ends once its running jobs finish, and it is then unlocked like a crashed one.
 */
export async function startJobWorkers(options: WorkerOptions): Promise<{ stop(): Promise<void> }> {
  const { db, logger, jobHandlers } = options;
  for (const { name, intervalMs } of jobHandlers) {
    if (intervalMs) await scheduleRecurringJob(db, name, 0);
  }
  let currentGroup = await startRunnerGroup(options);
  const stoppingGroups = new Map<RunnerGroup, Promise<unknown>>();
  const abortController = new AbortController();
  let isStopping = false;
  let consecutiveHeartbeatCount = 0;

  function stopGroup(group: RunnerGroup): void {
    stoppingGroups.set(
      group,
      group.stop().finally(() => stoppingGroups.delete(group)),
    );
  }

  async function superviseWorkers(): Promise<void> {
    await recordHeartbeat(
      db,
      [...new Set([currentGroup, ...stoppingGroups.keys()])].flatMap(group => group.workerPoolIds),
    );
    consecutiveHeartbeatCount += 1;
    // After a database outage every process looks stale, so live ones get time to report first.
    if (consecutiveHeartbeatCount > STALE_HEARTBEAT_COUNT) {
      await unlockStaleWorkers(db, HEARTBEAT_INTERVAL_MS * STALE_HEARTBEAT_COUNT);
    }
    if (currentGroup.hasLostConnection() && !isStopping) {
      const replacementGroup = await startRunnerGroup(options);
      stopGroup(currentGroup);
      currentGroup = replacementGroup;
    }
  }

  let supervision = Promise.resolve();
  async function runSupervisionLoop(): Promise<void> {
    while (!abortController.signal.aborted) {
      supervision = superviseWorkers().catch((error: unknown) => {
        consecutiveHeartbeatCount = 0;
        logger.warn({ err: error }, 'Worker heartbeat failed');
      });
      await supervision;
      await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal: abortController.signal }).catch(
        () => undefined,
      );
    }
  }
  const supervisionLoop = runSupervisionLoop();

  return {
    async stop() {
      isStopping = true;
      await supervision;
      stopGroup(currentGroup);
      // The heartbeat continues meanwhile, so that no other process takes over a running job.
      await Promise.all(stoppingGroups.values());
      abortController.abort();
      await supervisionLoop;
    },
  };
}
