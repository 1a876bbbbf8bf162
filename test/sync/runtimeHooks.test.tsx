import { act, renderHook, waitFor } from "@testing-library/react-native";
import {
  RuntimeProvider,
  useAppSelector,
  WorkspaceProvider,
} from "../../apps/mobile/src/connected/runtime";
import { selectJobSyncState } from "../../apps/mobile/src/store";
import { createTestCompany } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { signInPhone } from "../support/sync/signInPhone";

const server = setUpTestServer();

it("shows a job with a photo as synced once the network returns", async () => {
  const company = await createTestCompany(server);
  const job = await company.addJob();
  const phone = await signInPhone(company.technician);
  phone.services.setAirplaneMode(true);
  await phone.closeJob(job, [Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)]);
  const { result } = renderHook(
    () => useAppSelector((state) => selectJobSyncState(state, job.id)),
    {
      wrapper: ({ children }) => (
        <RuntimeProvider runtime={phone.runtime}>
          <WorkspaceProvider workspace={phone.workspace}>{children}</WorkspaceProvider>
        </RuntimeProvider>
      ),
    },
  );
  expect(result.current).toBe("pending");

  act(() => phone.services.setAirplaneMode(false));
  await waitFor(() => expect(result.current).toBe("synced"), { timeout: 20_000 });
});
