import type { SignInResponse } from "@innlatch/contracts";
import { DEMO_PASSWORD } from "@innlatch/dev/demo/demo-logins";
import type { Page } from "@playwright/test";

/** Opens `path` with a stored session, in the user's first property. A later reload keeps whatever the app stored. */
export async function openApp(page: Page, { session }: { session: SignInResponse }, path = "/"): Promise<void> {
  const { accessToken, refreshToken, ...account } = session;
  const storedValues = {
    "innlatch.tokens": JSON.stringify({ accessToken, refreshToken }),
    "innlatch.session": JSON.stringify({
      state: { account, propertyId: account.members[0]?.propertyId ?? null },
      version: 0,
    }),
  };
  const script = await page.addInitScript(`localStorage.removeItem("innlatch.cache");
    Object.assign(localStorage, ${JSON.stringify(storedValues)})`);
  await page.goto(path);
  await script.dispose();
}

export async function signInThroughForm(page: Page, email: string, password = DEMO_PASSWORD): Promise<void> {
  await page.goto("/");
  await page.getByLabel("E-mail").fill(email);
  await page.getByLabel("Password", { exact: true }).fill(password);
  await page.getByRole("button", { name: "Sign in" }).click();
}
