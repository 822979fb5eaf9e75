const { TestEnvironment } = require("jest-environment-node");
const { JSDOM, VirtualConsole } = require("jsdom");

/** React Native's test environment plus XMLHttpRequest, so that axios and the event stream reach a loopback server. */
module.exports = class XhrEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    // The default console would log each network error that a test causes on purpose.
    this.dom = new JSDOM("", { virtualConsole: new VirtualConsole() });
    this.global.XMLHttpRequest = class extends this.dom.window.XMLHttpRequest {
      constructor() {
        super();
        // jsdom leaves the timeout timer running after a network error, which would keep the process alive.
        this.addEventListener("error", () => {
          this.timeout = 0;
        });
      }
    };
  }

  async teardown() {
    this.dom.window.close();
    await super.teardown();
  }
};
