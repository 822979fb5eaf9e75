export const DEMO_PASSWORD = "innlatch-demo";

export const DEMO_LOGINS = {
  admin: { email: "admin@innlatch.example", name: "Maya Chen" },
  staff: { email: "staff@innlatch.example", name: "Daniel Reyes" },
  /** Has no property yet. */
  newOwner: { email: "new@innlatch.example", name: "Nora Lind" },
} as const;
