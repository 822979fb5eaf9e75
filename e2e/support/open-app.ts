import type { SignInResponse } from "@innlatch/contracts";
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
