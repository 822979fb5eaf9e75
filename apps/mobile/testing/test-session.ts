import type { Account } from "@innlatch/contracts";
import { fakeNotificationPermission, fakePushService } from "@innlatch/dev-mobile/fake-push-service";
import { NativeStyledTextInput } from "@/lib/platform/NativeStyledTextInput";
import type { PlatformServices } from "@/lib/platform/platform-services";
import { loadStoredSession, signIn } from "@/lib/session";
import { createTestAccount, TEST_TOKENS } from "./fixtures";
import { startStubServer, type StubServer } from "./stub-server";

export interface TestSession {
  server: StubServer;
  services: PlatformServices;
}

function createTestServices(apiBaseUrl: string): PlatformServices {
  let storedTokens: string | null = null;

  function storeTokens(value: string | null): Promise<void> {
    storedTokens = value;
    return Promise.resolve();
  }

  return {
    apiBaseUrl,
    biometrics: { getMethodName: () => Promise.resolve("Face ID"), authenticate: () => Promise.resolve(true) },
    fileSharing: {
      downloadFile: ({ fileName }) => Promise.resolve(`file:///cache/${fileName}`),
      shareFile: jest.fn(() => Promise.resolve()),
      deleteDownloads: jest.fn(),
    },
    shareLink: jest.fn(() => Promise.resolve()),
    tokenStorage: { read: () => Promise.resolve(storedTokens), write: storeTokens, clear: () => storeTokens(null) },
    pushService: fakePushService,
    notificationPermission: fakeNotificationPermission,
    StyledTextInput: NativeStyledTextInput,
  };
}

/** Points the app at a new stub server on which any credentials sign in as `account`. */
export async function createSignedOutSession(account: Account = createTestAccount()): Promise<TestSession> {
  const server = await startStubServer();
  server.setHandler("POST /auth/login", () => ({ body: { ...account, ...TEST_TOKENS } }));
  server.setHandler("GET /me", () => ({ body: account }));
  const services = createTestServices(server.url);
  await loadStoredSession(services);
  return { server, services };
}

export async function createSignedInSession(account: Account = createTestAccount()): Promise<TestSession> {
  const session = await createSignedOutSession(account);
  await signIn({ email: account.user.email, password: "any password" });
  return session;
}
