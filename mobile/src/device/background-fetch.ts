export interface BackgroundFetch {
  /** Call once, at launch. The system runs `task` when it chooses, at most every 15 minutes. */
  setTask(task: () => Promise<void>): void;
}
