import cors from "cors";
import express from "express";
import type { Express } from "express";
import type { ServerContext } from "../../apps/server/src/context";
import { createApp } from "../../apps/server/src/createApp";

const LOCAL_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The API, opened to the browser preview's origin. A phone needs no CORS. */
export function createPreviewApp(context: ServerContext): Express {
  return express().use(cors({ origin: LOCAL_ORIGIN_PATTERN, maxAge: 600 }), createApp(context));
}
