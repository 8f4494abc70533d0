import type { Logger } from 'pino';

interface ParseResult<Message> {
  messages: Message[];
  malformedCount: number;
}

/** Parses each item. One that throws is logged and skipped, and one that gives null is ignored. */
export function parseEach<Message>(
  logger: Logger,
  items: unknown[],
  parseItem: (item: unknown) => Message | null,
): ParseResult<Message> {
  const result: ParseResult<Message> = { messages: [], malformedCount: 0 };
  for (const item of items) {
    try {
      const message = parseItem(item);
      if (message) result.messages.push(message);
    } catch (error) {
      result.malformedCount += 1;
      const excerpt = JSON.stringify(item).slice(0, 200);
      logger.warn({ err: error, excerpt }, 'Skipped a malformed alert');
    }
  }
  return result;
}
