import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Request, Response } from "express";

const gzipAsync = promisify(gzip);

interface JsonBody {
  content: Buffer | string;
  headers: Record<string, string>;
}

/** Serializes and compresses a reply that may not be sent yet. */
export async function encodeJsonBody(request: Request, value: unknown): Promise<JsonBody> {
  const json = JSON.stringify(value);
  return request.acceptsEncodings("gzip")
    ? { content: await gzipAsync(json), headers: { "Content-Encoding": "gzip" } }
    : { content: json, headers: {} };
}

export function sendJsonBody(response: Response, { content, headers }: JsonBody): void {
  response.type("json").set(headers).send(content);
}
