function describeState({ type, state }) {
  if (type === "thermostat") {
    return { label: `${state.temperatureC} °C`, tone: "primary" };
  }
  if (type !== "lock") {
    return state.isOn ? { label: "On", tone: "success" } : { label: "Off", tone: "neutral" };
  }
  if (state.isJammed) {
    return { label: "Jammed", tone: "danger" };
  }
  return state.isLocked ? { label: "Locked", tone: "success" } : { label: "Unlocked", tone: "warning" };
}

export function describeStatus(device) {
  const { label, tone } = describeState(device);
  return device.online ? { label, tone } : { label: `Offline · ${label}`, tone: "danger" };
}

export function formatReadings({ batteryPct, rssiDbm, energyKwh, slotCount, usedSlotCount }) {
  return [
    slotCount !== null && `${usedSlotCount} of ${slotCount} codes`,
    batteryPct !== null && `Battery ${batteryPct}%`,
    energyKwh !== null && `${energyKwh.toFixed(2)} kWh`,
    rssiDbm !== null && `${rssiDbm}\u00a0dBm`.replace("-", "−"),
  ]
    .filter(Boolean)
    .join(" · ");
}
