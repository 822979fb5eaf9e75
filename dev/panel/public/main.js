/* global clearTimeout, console, document, setTimeout */
import { fetchDevices, fetchItems, requestJson } from "./api.js";
import { createDeviceList } from "./device-list.js";
import { createGatewayControls } from "./gateway-controls.js";
import { renderInbox } from "./inbox.js";
import { createKeypad } from "./keypad.js";

const POLL_INTERVAL_MS = 1000;

const propertySelect = document.getElementById("property");
const connectionError = document.getElementById("connection-error");
const actionError = document.getElementById("action-error");
const renderers = [
  createGatewayControls(sendAction, propertySelect),
  createKeypad(sendAction),
  createDeviceList(sendAction),
  renderInbox,
];

let pageData = null;
let pollTimeout;
/** Identifies the latest request. An older response is discarded, because it could revert a control. */
let requestSequence = 0;

async function fetchPageData() {
  const [gateways, sms, emails] = await Promise.all(["/page/gateways", "/sms", "/emails"].map(fetchItems));
  const gateway = gateways.find(({ propertyId }) => propertyId === propertySelect.value) ?? gateways[0];
  const devices = gateway === undefined ? [] : await fetchDevices(gateway.propertyId);
  return { gateways, gateway, devices, inboxes: { sms, emails } };
}

function renderPage() {
  if (pageData !== null) {
    renderers.forEach((render) => render(pageData));
  }
}

function cancelPolling() {
  clearTimeout(pollTimeout);
  requestSequence += 1;
}

async function refreshPage() {
  cancelPolling();
  const sequence = requestSequence;
  const fetchedData = await fetchPageData().catch((error) => {
    console.warn("Failed to refresh the panel", error);
    return null;
  });
  if (sequence === requestSequence) {
    pollTimeout = setTimeout(refreshPage, POLL_INTERVAL_MS);
    connectionError.hidden = fetchedData !== null;
    pageData = fetchedData ?? pageData;
    renderPage();
  }
}

/** Returns the response body, or null after showing the failure. */
async function sendAction(method, path, body) {
  cancelPolling();
  actionError.hidden = true;
  try {
    return await requestJson(method, path, body);
  } catch (error) {
    actionError.textContent = `That didn't work: ${error.message}`;
    actionError.hidden = false;
    return null;
  } finally {
    refreshPage();
  }
}

propertySelect.addEventListener("change", refreshPage);
for (const viewControl of document.querySelectorAll("#device-search, #inbox, #keypad select")) {
  viewControl.addEventListener("input", renderPage);
}
refreshPage();
