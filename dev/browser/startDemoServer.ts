import express from "express";
import type { Express } from "express";
import type { ServerContext } from "../../apps/server/src/context";
import { seedDemoCompany } from "../demo/seedDemoCompany";
import type { DemoOptions } from "../demo/seedDemoCompany";
import { createPreviewApp } from "../server/createPreviewApp";
import { startTemporaryServer } from "../server/startTemporaryServer";
import type { TemporaryServer } from "../server/startTemporaryServer";
import { PREVIEW_EXPORT_DIRECTORY } from "./previewExport";

function createRequestListener(context: ServerContext): Express {
  return express().use(express.static(PREVIEW_EXPORT_DIRECTORY), createPreviewApp(context));
}

/** Serves the exported preview and the API at one address, on a new database with the demo company. */
export async function startDemoServer(options?: DemoOptions): Promise<TemporaryServer> {
  const server = await startTemporaryServer({ createRequestListener });
  try {
    await seedDemoCompany(server.context, options);
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
