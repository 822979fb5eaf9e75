import type { Role } from "@innlatch/contracts";
import type { PropertyRow } from "../properties/property-repository";

/** Whoever an Operation is attributed to. */
export interface Actor {
  type: "member" | "guest" | "system";
  /** A member id, a stay id for a guest, or null for the system. */
  id: string | null;
  propertyId: string;
}

/** The authenticated member of a request. */
export interface Member extends Actor {
  type: "member";
  id: string;
  userId: string;
  role: Role;
  property: PropertyRow;
}

export function createSystemActor(propertyId: string): Actor {
  return { type: "system", id: null, propertyId };
}

export function createGuestActor(stay: { id: string; propertyId: string }): Actor {
  return { type: "guest", id: stay.id, propertyId: stay.propertyId };
}

export function createMemberActor(member: { id: string; propertyId: string }): Actor {
  return { type: "member", id: member.id, propertyId: member.propertyId };
}
