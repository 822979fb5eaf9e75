/* global fetch */

export async function requestJson(method, path, body) {
  const response = await fetch(path, {
    method,
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

export async function fetchItems(path) {
  return (await requestJson("GET", path)).items;
}

export function getGatewayPath(propertyId) {
  return `/gateways/${encodeURIComponent(propertyId)}`;
}

/** Adds `path`, the device's URL path, which also identifies it across properties. */
export async function fetchDevices(propertyId) {
  const devicesPath = `${getGatewayPath(propertyId)}/devices`;
  const devices = await fetchItems(`/page${devicesPath}`);
  return devices.map((device) => ({ ...device, path: `${devicesPath}/${encodeURIComponent(device.gatewayDeviceId)}` }));
}
