import type { Role } from "@innlatch/contracts";

export const ROLE_LABELS: Record<Role, string> = { admin: "Admin", staff: "Staff" };
