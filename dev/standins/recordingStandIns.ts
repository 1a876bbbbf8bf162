import type { Clipboard } from "../../apps/mobile/src/platform/clipboard/Clipboard";
import type { LocalFile } from "../../apps/mobile/src/platform/files/FileStore";
import type { HapticFeedback, Haptics } from "../../apps/mobile/src/platform/haptics/Haptics";
import type { Links } from "../../apps/mobile/src/platform/links/Links";
import type { ShareSheet } from "../../apps/mobile/src/platform/shareSheet/ShareSheet";
import type { SplashScreen } from "../../apps/mobile/src/platform/splashScreen/SplashScreen";

export class RecordingClipboard implements Clipboard {
  text: string | null = null;

  copyText(text: string): Promise<void> {
    this.text = text;
    return Promise.resolve();
  }
}

export class RecordingHaptics implements Haptics {
  readonly playedFeedback: HapticFeedback[] = [];

  playFeedback(feedback: HapticFeedback): void {
    this.playedFeedback.push(feedback);
  }
}

export class RecordingLinks implements Links {
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
    return Promise.resolve();
  }

  openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  }
}

export class RecordingShareSheet implements ShareSheet {
  readonly sharedFiles: LocalFile[] = [];

  shareFile(file: LocalFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }
}

export class RecordingSplashScreen implements SplashScreen {
  isVisible = true;

  hide(): void {
    this.isVisible = false;
  }
}
