import { z } from "zod";
import {
  accuracySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "../values/fields";
import type { ErrorDetails } from "./errors";

export const positionSchema = z.object({
  userId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: accuracySchema.nullable(),
  at: timestampSchema,
});

/** The `position` event and `POST /positions`. `at` is the time of the fix and defaults to now. */
export const positionRequestSchema = positionSchema.omit({ userId: true }).partial({ at: true });
export const positionsResponseSchema = z.object({ positions: z.array(positionSchema) });

/** `PUT /shift`. A shift ends by itself at midnight in the company's time zone. */
export const shiftRequestSchema = z.object({ onShift: z.boolean() });

export type Position = z.infer<typeof positionSchema>;
export type PositionRequest = z.infer<typeof positionRequestSchema>;

export interface ServerEvents {
  /** Something in the receiver's scope changed; the receiver pulls. */
  "job:changed": () => void;
  "position:update": (position: Position) => void;
  /** The technician's shift has ended. */
  "position:remove": (technician: Pick<Position, "userId">) => void;
}

export interface ClientEvents {
  position: (
    position: PositionRequest,
    acknowledge?: (reply: { error?: ErrorDetails }) => void,
  ) => void;
}
