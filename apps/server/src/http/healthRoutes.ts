import { CodedError } from "@meterway/domain";
import { Router } from "express";
import type { ServerContext } from "../context";

export function createHealthRouter(context: ServerContext): Router {
  return Router().get("/health", async (_request, response) => {
    await context.pool.query("SELECT 1").catch(() => {
      throw new CodedError("service_unavailable", "The database does not answer");
    });
    response.json({ status: "ok", database: "ok" });
  });
}
