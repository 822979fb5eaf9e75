import createConfig from "./app.config";

afterEach(() => {
  delete process.env.INNLATCH_API_URL;
});

it("passes an https INNLATCH_API_URL to the app", () => {
  process.env.INNLATCH_API_URL = "https://innlatch.example.com";

  expect(createConfig().extra).toEqual({ apiBaseUrl: "https://innlatch.example.com" });
});

it.each(["http://innlatch.example.com", "innlatch.example.com", ""])("refuses INNLATCH_API_URL=%s", (url) => {
  process.env.INNLATCH_API_URL = url;

  expect(createConfig).toThrow("must be an https URL");
});
