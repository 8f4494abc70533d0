const DEFAULT_TIMEOUT_MS = 15_000;
const DEFAULT_MAX_BYTES = 32 * 1024 * 1024;

interface FetchOptions {
  headers?: Record<string, string>;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
  /** Applies to the decompressed body. */
  maxBytes?: number;
}

export interface TextResponse {
  status: number;
  headers: Headers;
  text: string;
}

export async function fetchText(
  url: string,
  { headers, timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = DEFAULT_MAX_BYTES }: FetchOptions = {},
): Promise<TextResponse> {
  const response = await fetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.byteLength;
    if (byteCount > maxBytes) throw new Error(`Response body exceeds maxBytes (${maxBytes})`);
    chunks.push(chunk);
  }
  return {
    status: response.status,
    headers: response.headers,
    text: Buffer.concat(chunks).toString(),
  };
}
