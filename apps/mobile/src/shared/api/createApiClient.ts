import type { AxiosInstance } from "axios";
import { getErrorCode } from "./errors";
import type { AppErrorCode } from "./errors";
import { buildAuthorizationHeaders, sendRequest } from "./sendRequest";
import type { ApiRequest } from "./sendRequest";

export interface AccessTokenSource {
  getAccessToken(): Promise<string>;
  /** For requests that cannot be repeated after a 401, such as an image view's. */
  getFreshAccessToken(): Promise<string>;
  /** Returns a token other than `refusedToken`. Concurrent calls share one refresh. */
  replaceAccessToken(refusedToken: string): Promise<string>;
}

/** What a native image view or download needs to fetch a route. */
export interface AuthorizedSource {
  uri: string;
  headers: Record<string, string>;
}

export interface ApiClient {
  /** Resolves with the schema-valid reply, or rejects with an `AppError`. */
  request: <Reply>(request: ApiRequest<Reply>) => Promise<Reply>;
  getAuthorizedSource: (
    route: Pick<ApiRequest<unknown>, "path" | "query">,
  ) => Promise<AuthorizedSource>;
}

interface ApiClientOptions {
  http: AxiosInstance;
  tokens: AccessTokenSource;
  onError: (code: AppErrorCode) => void;
}

export function createApiClient({ http, tokens, onError }: ApiClientOptions): ApiClient {
  async function sendWithToken<Reply>(request: ApiRequest<Reply>): Promise<Reply> {
    const accessToken = await tokens.getAccessToken();
    try {
      return await sendRequest(http, request, accessToken);
    } catch (error) {
      if (getErrorCode(error) !== "invalid_token") {
        throw error;
      }
      return sendRequest(http, request, await tokens.replaceAccessToken(accessToken));
    }
  }

  return {
    request: (request) =>
      sendWithToken(request).catch((error: unknown) => {
        onError(getErrorCode(error));
        throw error;
      }),
    getAuthorizedSource: async ({ path, query }) => ({
      uri: http.getUri({ url: path, params: query }),
      headers: buildAuthorizationHeaders(await tokens.getFreshAccessToken()),
    }),
  };
}
