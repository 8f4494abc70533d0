import {
  createWebhookClient,
  type WebhookClient,
} from '@frostcall/server/infrastructure/webhook/webhook-client';
import Fastify, { type FastifyReply } from 'fastify';

export interface WebhookPost {
  /** The URL that the server posted to, before it was redirected to the stub. */
  url: string;
  payload: unknown;
  receivedAt: Date;
}

export type WebhookReply =
  { status: number; body?: string; headers?: Record<string, string> } | 'stall';

export interface WebhookStub {
  url: string;
  posts: WebhookPost[];
  getPostsTo(url: string): WebhookPost[];
  /** Replies for the next posts to `url`, in order. Later posts succeed. */
  queueReplies(url: string, replies: WebhookReply[]): void;
  /** Answers every stalled post with a success. */
  releaseStalledPosts(): void;
  close(): Promise<void>;
}

export async function startWebhookStub(): Promise<WebhookStub> {
  const posts: WebhookPost[] = [];
  const queuedReplies = new Map<string, WebhookReply[]>();
  const stalledReplies: FastifyReply[] = [];
  const app = Fastify({ forceCloseConnections: true });

  app.post<{ Querystring: { url: string } }>('/', (request, reply) => {
    const { url } = request.query;
    posts.push({ url, payload: request.body, receivedAt: new Date() });
    const nextReply = queuedReplies.get(url)?.shift() ?? { status: 200, body: 'ok' };
    if (nextReply === 'stall') return void stalledReplies.push(reply);
    void reply
      .status(nextReply.status)
      .headers(nextReply.headers ?? {})
      .send(nextReply.body ?? '');
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    posts,
    getPostsTo: url => posts.filter(post => post.url === url),
    queueReplies: (url, replies) => void queuedReplies.set(url, [...replies]),
    releaseStalledPosts: () => stalledReplies.splice(0).forEach(reply => void reply.send('ok')),
    close: () => app.close(),
  };
}

/** The production client, with every post sent to the stub at `stubUrl` and nowhere else. */
export function createStubWebhookClient(stubUrl: string, timeoutMs?: number): WebhookClient {
  const client = createWebhookClient({
    isAllowedAddress: address => address === '127.0.0.1',
    timeoutMs,
  });
  return {
    post: (url, payload) => client.post(`${stubUrl}/?url=${encodeURIComponent(url)}`, payload),
  };
}
