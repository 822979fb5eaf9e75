const { TestEnvironment } = require("jest-environment-node");
const { JSDOM, VirtualConsole } = require("jsdom");

/** React Native's test environment plus XMLHttpRequest, so that axios and the event stream reach a loopback server. */
module.exports = class XhrEnvironment extends TestEnvironment {
  customExportConditions = ["require", "react-native"];

  async setup() {
    await super.setup();
    // The default console would log each network error that a test causes on purpose.
    this.dom = new JSDOM("", { virtualConsole: new VirtualConsole() });
    this.global.XMLHttpRequest = this.dom.window.XMLHttpRequest;
  }

  async teardown() {
    this.dom.window.close();
    await super.teardown();
  }
};
