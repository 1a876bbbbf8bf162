import { getMediaRemotePath } from "@meterway/domain";
import { AppError, getErrorDetails, throwStorageError } from "../shared/api";
import type { ApiRequest, AuthorizedSource } from "../shared/api";
import { listLocalMedia } from "../store/mediaFiles";
import type { SyncContext } from "./SyncContext";

interface FileDownload extends Pick<ApiRequest<unknown>, "path" | "query"> {
  fileName: string;
}

export interface MediaAccess {
  /** The file on this phone if there is one, else the server's with a valid token. */
  getMediaSource: (mediaId: string) => Promise<AuthorizedSource>;
  /** Returns the URI of a temporary copy. The platform gives no status, so any failure is `network`. */
  downloadFile: (download: FileDownload) => Promise<string>;
  /** Returns the URI of a temporary copy named `fileName`, from this phone or else from the server. */
  copyMediaFile: (mediaId: string, fileName: string) => Promise<string>;
}

export function createMediaAccess({ store, api, services: { files } }: SyncContext): MediaAccess {
  async function findLocalUri(mediaId: string): Promise<string | null> {
    const media = listLocalMedia(store.getState()).find(({ id }) => id === mediaId);
    const uri = media && files.resolveUri(media.localUri);
    return uri && (await files.getByteCount(uri)) !== null ? uri : null;
  }

  async function downloadFile({ fileName, ...route }: FileDownload): Promise<string> {
    const { uri: url, headers } = await api.getAuthorizedSource(route);
    return files.downloadFile({ url, headers, fileName }).catch((cause: unknown) => {
      const message = `Download of ${route.path} failed: ${getErrorDetails(cause).message}`;
      throw new AppError("network", message, { cause });
    });
  }

  return {
    downloadFile,

    async getMediaSource(mediaId) {
      const uri = await findLocalUri(mediaId);
      return uri
        ? { uri, headers: {} }
        : api.getAuthorizedSource({ path: getMediaRemotePath(mediaId) });
    },

    async copyMediaFile(mediaId, fileName) {
      const uri = await findLocalUri(mediaId);
      return uri
        ? files.copyToCache(uri, fileName).catch(throwStorageError)
        : downloadFile({ path: getMediaRemotePath(mediaId), fileName });
    },
  };
}
