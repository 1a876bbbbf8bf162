import { useServices } from "../../../../platform/ServicesProvider";
import { useToast } from "../../../../shared/ui";

/** Returns a function that opens `url`, or shows `failureMessage` if no app handles it. */
export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const { links } = useServices();
  const { showToast } = useToast();
  return (url, failureMessage) => void links.openUrl(url).catch(() => showToast(failureMessage));
}
