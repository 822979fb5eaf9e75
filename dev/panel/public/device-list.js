/* global document */
import { describeStatus, formatReadings } from "./device-text.js";
import { cloneTemplate, renderChildren } from "./render-children.js";

/** Returns the render function of the device list. */
export function createDeviceList(sendAction) {
  const container = document.getElementById("spaces");
  const emptyState = document.getElementById("devices-empty");
  const searchInput = document.getElementById("device-search");

  return function renderDeviceList({ devices }) {
    const matches = devices.filter((device) => matchesSearch(device, searchInput.value));
    const identities = matches.map(({ path, type, name, spaceName }) => [path, type, name, spaceName]);
    renderChildren(container, identities, () =>
      [...Map.groupBy(matches, (device) => device.spaceName)].map(([spaceName, spaceDevices]) => {
        const group = cloneTemplate("space-template");
        group.querySelector("h3").textContent = spaceName;
        group.querySelector(".card").append(...spaceDevices.map((device) => createDeviceRow(device, sendAction)));
        return group;
      }),
    );

    const devicesByPath = new Map(matches.map((device) => [device.path, device]));
    for (const row of container.querySelectorAll(".device")) {
      updateDeviceRow(row, devicesByPath.get(row.dataset.path));
    }
    emptyState.hidden = matches.length > 0;
    emptyState.textContent =
      devices.length > 0 ? "No device matches this search." : "No devices yet. Add one in the app and it appears here.";
  };
}

function matchesSearch({ spaceName, name, type, gatewayDeviceId }, search) {
  const text = `${spaceName} ${name} ${type} ${gatewayDeviceId}`.toLowerCase();
  const terms = search.toLowerCase().split(/\s+/);
  return terms.every((term) => text.includes(term));
}

function createDeviceRow(device, sendAction) {
  const row = cloneTemplate("device-template");
  row.dataset.path = device.path;
  row.querySelector(".badge .icon").dataset.icon = device.type;
  row.querySelector("summary strong").textContent = device.name;
  row.querySelector("code").textContent = device.gatewayDeviceId;

  const capabilities = { lock: device.type === "lock", meter: device.energyKwh !== null };
  for (const control of row.querySelectorAll("[data-requires]")) {
    control.hidden = !capabilities[control.dataset.requires];
  }
  for (const button of row.querySelectorAll("button")) {
    button.addEventListener("click", () => sendAction("POST", `/page${device.path}/actions`, { action: button.value }));
  }
  row.addEventListener("change", ({ target: input }) => {
    if (input.reportValidity()) {
      sendAction("PATCH", device.path, { [input.name]: readInputValue(input) });
    }
  });
  return row;
}

function readInputValue(input) {
  if (input.type === "checkbox") {
    return input.checked;
  }
  return input.value === "" ? null : input.valueAsNumber;
}

function updateDeviceRow(row, device) {
  const { label, tone } = describeStatus(device);
  const pill = row.querySelector(".pill");
  pill.textContent = label;
  pill.dataset.tone = tone;
  row.querySelector("summary .caption").textContent = formatReadings(device);
  row.querySelector("[name=online]").checked = device.online;
  for (const input of row.querySelectorAll("[type=number]:not(:focus)")) {
    input.value = device[input.name] ?? "";
  }
}
