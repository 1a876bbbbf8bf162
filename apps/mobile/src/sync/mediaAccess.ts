import { getMediaRemotePath } from "@meterway/domain";
import { AppError, getErrorDetails } from "../shared/api";
import type { ApiRequest, AuthorizedSource } from "../shared/api";
import { listLocalMedia } from "../store/mediaFiles";
import type { SyncContext } from "./SyncContext";

export interface FileDownload extends Pick<ApiRequest<unknown>, "path" | "query"> {
  fileName: string;
}

export interface MediaAccess {
  /** The file on this phone if there is one, else the server's with a valid token. */
  getMediaSource: (mediaId: string) => Promise<AuthorizedSource>;
  /** Returns the URI of a temporary copy. The platform gives no status, so any failure is `network`. */
  downloadFile: (download: FileDownload) => Promise<string>;
}

export function createMediaAccess({ store, api, services: { files } }: SyncContext): MediaAccess {
  return {
    async getMediaSource(mediaId) {
      const media = listLocalMedia(store.getState()).find(({ id }) => id === mediaId);
      const uri = media && files.resolveUri(media.localUri);
      if (uri && (await files.getByteCount(uri)) !== null) {
        return { uri, headers: {} };
      }
      return api.getAuthorizedSource({ path: getMediaRemotePath(mediaId) });
    },

    async downloadFile({ fileName, ...route }) {
      const { uri: url, headers } = await api.getAuthorizedSource(route);
      return files.downloadFile({ url, headers, fileName }).catch((cause: unknown) => {
        const message = `Download of ${route.path} failed: ${getErrorDetails(cause).message}`;
        throw new AppError("network", message, { cause });
      });
    },
  };
}
