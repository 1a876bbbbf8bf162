import { POSITION_INTERVAL_MS } from "@meterway/domain";
import { createApp } from "../../apps/server/src/createApp";
import { addPendingMedia, getOutcome, setOnShift } from "../support/server/testActions";
import { createTestCallers, mapCallers } from "../support/server/testCallers";
import { createTestCompany, createTestEmail } from "../support/server/testCompany";
import { setUpTestServer } from "../support/server/testServer";
import { setUpSockets, TEST_POSITION } from "../support/server/testSockets";

const ALLOWED = "allowed";
const FORBIDDEN = "403 forbidden";
const NOT_FOUND = "404 not_found";
const DISABLED = "403 account_disabled";
const REVOKED = "401 session_revoked";

// Where a route names no record, another company's user is allowed and acts on their own company.
const ANY_ROLE = {
  technician: ALLOWED,
  coordinator: ALLOWED,
  admin: ALLOWED,
  otherCompanyTechnician: ALLOWED,
  otherCompanyAdmin: ALLOWED,
  disabledTechnician: DISABLED,
  disabledAdmin: DISABLED,
  revokedAdmin: REVOKED,
  noToken: "401 invalid_token",
};
const WITH_GRACE_PERIOD = { ...ANY_ROLE, disabledTechnician: ALLOWED, disabledAdmin: ALLOWED };
const TECHNICIAN = {
  ...ANY_ROLE,
  coordinator: FORBIDDEN,
  admin: FORBIDDEN,
  otherCompanyAdmin: FORBIDDEN,
};
const OFFICE = { ...ANY_ROLE, technician: FORBIDDEN, otherCompanyTechnician: FORBIDDEN };
const ADMIN = { ...OFFICE, coordinator: FORBIDDEN };
const OWN_OFFICE = { ...OFFICE, otherCompanyAdmin: NOT_FOUND };
const OWN_ADMIN = { ...ADMIN, otherCompanyAdmin: NOT_FOUND };
const OWN_COMPANY = {
  ...ANY_ROLE,
  otherCompanyTechnician: NOT_FOUND,
  otherCompanyAdmin: NOT_FOUND,
};
const REPORT_AUTHOR = {
  ...OWN_COMPANY,
  coordinator: FORBIDDEN,
  admin: FORBIDDEN,
  disabledTechnician: FORBIDDEN,
  disabledAdmin: FORBIDDEN,
};

const ROUTE_PERMISSIONS = {
  "GET /health": { ...WITH_GRACE_PERIOD, revokedAdmin: ALLOWED, noToken: ALLOWED },
  "POST /auth/login": { ...ANY_ROLE, revokedAdmin: ALLOWED, noToken: ALLOWED },
  "POST /auth/refresh": { ...WITH_GRACE_PERIOD, noToken: REVOKED },
  "POST /auth/logout": WITH_GRACE_PERIOD,
  "POST /auth/password": ANY_ROLE,
  "POST /sync/push": WITH_GRACE_PERIOD,
  "GET /sync/pull": ANY_ROLE,
  "POST /media": REPORT_AUTHOR,
  "GET /media/:id": OWN_COMPANY,
  "PUT /shift": TECHNICIAN,
  "POST /positions": TECHNICIAN,
  "GET /positions": OFFICE,
  "POST /users": ADMIN,
  "GET /users/activity": ADMIN,
  "POST /users/:id/password-reset": OWN_ADMIN,
  "DELETE /users/:id/sessions": OWN_ADMIN,
  "POST /contracts/:id/import": OWN_OFFICE,
  "GET /contracts/:id/export": OWN_OFFICE,
  "GET /contracts/:id/export-count": OWN_OFFICE,
  "GET /contracts/:id/jobs": OWN_OFFICE,
  "GET /jobs/:id": OWN_OFFICE,
  "GET /sites": OFFICE,
  "GET /sites/:id/history": OWN_OFFICE,
};

const SOCKET_EVENT_PERMISSIONS = { position: TECHNICIAN };

const EXPORT_RANGE = { from: "2030-01-01", to: "2030-01-31" };

/** Adds a valid body or query to the request of each route that needs one. */
const REQUEST_INPUTS = {
  "POST /auth/login": (request, { user, password }) =>
    request.send({ email: user.email, password }),
  "POST /auth/refresh": (request, { refreshToken }) => request.send({ refreshToken }),
  "POST /auth/password": (request, { password }) =>
    request.send({ currentPassword: password, newPassword: password }),
  "POST /sync/push": (request) => request.send({ items: [] }),
  "POST /media": (request, _client, { id, reportId, kind }) =>
    request.field({ id, reportId, kind, name: "a.jpg" }).attach("file", Buffer.from("a"), "a.jpg"),
  "PUT /shift": (request) => request.send({ onShift: true }),
  "POST /positions": (request) => request.send(TEST_POSITION),
  "POST /users": (request) =>
    request.send({ displayName: "Ida Berg", email: createTestEmail(), role: "admin" }),
  "POST /contracts/:id/import": (request) =>
    request.attach("file", Buffer.from("address,type\n4 Mill Lane,reading\n"), "jobs.csv"),
  "GET /contracts/:id/export": (request) => request.query(EXPORT_RANGE),
  "GET /contracts/:id/export-count": (request) => request.query(EXPORT_RANGE),
  "GET /sites": (request) => request.query({ query: "Alder" }),
};

const server = setUpTestServer();
const connectSocket = setUpSockets();

async function createFixture() {
  const company = await createTestCompany(server);
  const callers = await createTestCallers(company, await createTestCompany(server));
  const media = await addPendingMedia(company);
  await company.technician.uploadMedia(media).expect(200);
  await setOnShift(callers.technician, true);
  await setOnShift(callers.otherCompanyTechnician, true);
  const idsByCollection = {
    contracts: company.contract.id,
    jobs: media.job.id,
    media: media.id,
    sites: media.job.siteId,
    users: (await company.addUser("technician")).user.id,
  };
  return { callers, media, idsByCollection };
}

let sharedFixture: Awaited<ReturnType<typeof createFixture>>;

beforeAll(async () => {
  sharedFixture = await createFixture();
});

function listRoutes({ stack }) {
  return stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    }
    return handle.stack ? listRoutes(handle) : [];
  });
}

describe("routes", () => {
  it("are all in the table", () => {
    const registeredRoutes = listRoutes(createApp(server.context).router);

    expect(Object.keys(ROUTE_PERMISSIONS).sort()).toEqual(registeredRoutes.sort());
  });

  it.each(Object.entries(ROUTE_PERMISSIONS))(
    "%s admits only its callers",
    async (route, expectedOutcomes) => {
      const endsSessions = route === "POST /auth/logout";
      const { callers, media, idsByCollection } = endsSessions
        ? await createFixture()
        : sharedFixture;
      const [method, pattern] = route.split(" ");
      const path = pattern.replace(":id", idsByCollection[pattern.split("/")[1]]);

      const outcomes = await mapCallers(callers, async (client) => {
        const request = client.sendRequest(method.toLowerCase(), path);
        if (!client.accessToken) {
          request.unset("Authorization");
        }
        const outcome = await getOutcome(
          REQUEST_INPUTS[route]?.(request, client, media) ?? request,
        );
        return outcome.startsWith("2") ? ALLOWED : outcome;
      });

      expect(outcomes).toEqual(expectedOutcomes);
    },
  );
});

describe("sockets", () => {
  /** A socket's refusal has a code but no HTTP status. */
  function removeStatuses(outcomes: Record<string, string>) {
    return Object.fromEntries(
      Object.entries(outcomes).map(([name, outcome]) => [name, outcome.split(" ").at(-1)]),
    );
  }

  function getSocketOutcomes(sendEvent) {
    return mapCallers(sharedFixture.callers, async (client) => {
      const { error } = await connectSocket(client).then(sendEvent, ({ data }) => ({
        error: data,
      }));
      return error?.code ?? ALLOWED;
    });
  }

  it("have all their events in the table", async () => {
    const { socket } = await connectSocket((await createTestCompany(server)).technician);

    const eventNames = server.context.realtime.socketServer.sockets.sockets
      .get(socket.id)
      .eventNames();

    expect(Object.keys(SOCKET_EVENT_PERMISSIONS)).toEqual(
      eventNames.filter((name) => name !== "error"),
    );
  });

  it("connect only for active users", async () => {
    expect(await getSocketOutcomes(() => ({}))).toEqual(removeStatuses(ANY_ROLE));
  });

  it("accept position only from technicians", async () => {
    server.advanceClock(POSITION_INTERVAL_MS);

    const outcomes = await getSocketOutcomes((socket) => socket.sendPosition());

    expect(outcomes).toEqual(removeStatuses(SOCKET_EVENT_PERMISSIONS.position));
  });
});
