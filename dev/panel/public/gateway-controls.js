/* global document */
import { getGatewayPath } from "./api.js";
import { renderOptions } from "./render-children.js";

/** Attaches the handlers of the gateway card and returns the function that renders it and the property picker. */
export function createGatewayControls(sendAction, propertySelect) {
  const form = document.getElementById("gateway");
  const { controls, mode, isConnected } = form.elements;
  form.addEventListener("change", () => {
    sendAction("PATCH", getGatewayPath(propertySelect.value), { mode: mode.value, isConnected: isConnected.checked });
  });

  return function renderGatewayControls({ gateways, gateway }) {
    const options = gateways.map(({ propertyId, propertyName }) => ({ label: propertyName, value: propertyId }));
    renderOptions(propertySelect, options.length > 0 ? options : [{ label: "No properties yet", value: "" }]);
    controls.disabled = gateway === undefined;
    mode.value = gateway?.mode ?? "respond";
    isConnected.checked = gateway?.isConnected ?? false;
  };
}
