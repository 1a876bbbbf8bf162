import { errorResponseSchema } from "@meterway/domain";
import type { AxiosInstance, AxiosResponse } from "axios";
import { z } from "zod";
import { AppError, getErrorDetails } from "./errors";

const JSON_TIMEOUT_MS = 20_000;
const MULTIPART_TIMEOUT_MS = 10 * 60_000;

/** A reply without content. A captive portal's HTML page does not match it. */
export const emptyResponseSchema = z.union([z.literal(""), z.object({})]).nullish();

export interface ApiRequest<Reply> {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  query?: Record<string, string | number | boolean | null | undefined>;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent as multipart, in place of `body`. Append the text fields before the file. */
  form?: FormData;
  schema: z.ZodType<Reply>;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives the sent fraction, from 0 to 1. */
  onUploadProgress?: (fraction: number) => void;
}

export function buildAuthorizationHeaders(accessToken: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}` };
}

/** Only a reply in the server's error format carries a code that can end a session. */
function buildResponseError({ status, data }: AxiosResponse<unknown>, route: string): AppError {
  const refusal = errorResponseSchema.safeParse(data);
  if (refusal.success) {
    const { code, message, rowNumber } = refusal.data.error;
    return new AppError(code, message, { rowNumber });
  }
  const message = `${route} returned status ${status} without an error code`;
  if (status === 413) {
    return new AppError("request_too_large", message);
  }
  return new AppError(status >= 500 ? "service_unavailable" : "invalid_response", message);
}

/** Resolves with the schema-valid reply, or rejects with an `AppError`. */
export async function sendRequest<Reply>(
  http: AxiosInstance,
  request: ApiRequest<Reply>,
  accessToken?: string,
): Promise<Reply> {
  const { method, path, form, onUploadProgress } = request;
  const route = `${method} ${path}`;
  const response = await http
    .request<unknown>({
      method,
      url: path,
      params: request.query,
      data: form ?? request.body,
      headers: accessToken === undefined ? {} : buildAuthorizationHeaders(accessToken),
      timeout: request.timeoutMs ?? (form ? MULTIPART_TIMEOUT_MS : JSON_TIMEOUT_MS),
      signal: request.signal,
      onUploadProgress: onUploadProgress && ((event) => onUploadProgress(event.progress ?? 0)),
      validateStatus: () => true,
    })
    .catch((cause: unknown) => {
      const message = `${route} received no response: ${getErrorDetails(cause).message}`;
      throw new AppError("network", message, { cause });
    });

  if (response.status < 200 || response.status >= 300) {
    throw buildResponseError(response, route);
  }
  const reply = request.schema.safeParse(response.data);
  if (!reply.success) {
    const message = `${route} returned a body that does not match its schema`;
    throw new AppError("invalid_response", message, { cause: reply.error });
  }
  return reply.data;
}
