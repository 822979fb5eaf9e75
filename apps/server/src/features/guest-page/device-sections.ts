import { groupBy, partition, uniqBy } from "es-toolkit";
import { generateToken } from "../../security/tokens";
import { compileTemplate } from "../../web-pages/templates";
import type { CommandRow } from "../commands/command-repository";
import type { DeviceRow } from "../devices/device-repository";
import { describeDevice, describeFailure, formatTemperature } from "./device-text";
import type { Guest } from "./guest-authentication";
import { renderRowContent } from "./row-content";
import { getSetpointSteps, type SetpointSteps } from "./setpoint-steps";

const FORM_KEY_BYTE_COUNT = 12;

interface CommandForm {
  pagePath: string;
  formKey: string;
  deviceId: string;
  action: CommandRow["action"];
  buttons: string;
}

const renderCommandForm = compileTemplate<CommandForm>(/* html */ `
  <form method="post" action="<%= it.pagePath %>/commands">
    <input type="hidden" name="formKey" value="<%= it.formKey %>">
    <input type="hidden" name="deviceId" value="<%= it.deviceId %>">
    <input type="hidden" name="action" value="<%= it.action %>">
    <%~ it.buttons %>
  </form>
`);

const renderSwitch = compileTemplate<{ name: string; isOn: boolean }>(/* html */ `
  <button class="switch" role="switch" aria-checked="<%= it.isOn %>" aria-label="<%= it.name %>"></button>
`);

const renderStepper = compileTemplate<SetpointSteps & { setpoint: string }>(/* html */ `
  <div class="stepper">
    <button name="temperatureC" value="<%= it.lowerC %>" aria-label="Cooler" <%= it.lowerC === null ? "disabled" : "" %>>
      <%~ it.renderIcon("remove") %>
    </button>
    <strong><%= it.setpoint %></strong>
    <button name="temperatureC" value="<%= it.higherC %>" aria-label="Warmer" <%= it.higherC === null ? "disabled" : "" %>>
      <%~ it.renderIcon("add") %>
    </button>
  </div>
`);

const renderFailure = compileTemplate<{ message: string; isRetryable: boolean; temperatureC?: number }>(/* html */ `
  <div class="failure tone-danger">
    <%~ it.renderNotice({ tone: "danger", message: it.message }) %>
    <% if (it.temperatureC !== undefined) { %><input type="hidden" name="temperatureC" value="<%= it.temperatureC %>"><% } %>
    <% if (it.isRetryable) { %><button>Retry</button><% } %>
  </div>
`);

interface DeviceElement {
  device: DeviceRow;
  isPending: boolean;
  content: string;
  control: string;
  failure: string;
}

const renderDeviceElement = compileTemplate<DeviceElement>(/* html */ `
  <div class="device<%= it.isPending ? " pending" : "" %>" id="<%= it.device.id %>" role="group" aria-label="<%= it.device.name %>">
    <% if (it.device.type === "thermostat") { %>
      <div class="row"><%~ it.content %></div>
      <%~ it.control %>
    <% } else { %>
      <div class="row"><%~ it.content %><%~ it.control %></div>
    <% } %>
    <%~ it.failure %>
  </div>
`);

const renderSection = compileTemplate<{ heading: string; thermostats: string[]; switches: string[] }>(/* html */ `
  <section class="stack" aria-label="<%= it.heading %>">
    <h2><%= it.heading %></h2>
    <% for (const thermostat of it.thermostats) { %><div class="card rows"><%~ thermostat %></div><% } %>
    <% if (it.switches.length > 0) { %><div class="card rows"><%~ it.switches.join("") %></div><% } %>
  </section>
`);

function renderDevice({ property, pagePath }: Guest, device: DeviceRow, command: CommandRow | undefined): string {
  const form = { pagePath, deviceId: device.id, formKey: generateToken(FORM_KEY_BYTE_COUNT) };
  // While a command is pending, the control shows its target and the next tap continues from there.
  const pendingCommand = command?.result === "pending" ? command : undefined;

  function renderControl(): string {
    if (device.type === "thermostat") {
      const temperatureC = pendingCommand?.params.temperatureC ?? device.state.temperatureC;
      const setpoint = temperatureC === undefined ? "–" : `${formatTemperature(temperatureC)}°`;
      const buttons = renderStepper({ ...getSetpointSteps(temperatureC, property), setpoint });
      return renderCommandForm({ ...form, action: "set_temperature", buttons });
    }
    const isOn = pendingCommand === undefined ? device.state.isOn === true : pendingCommand.action === "turn_on";
    const buttons = renderSwitch({ name: device.name, isOn });
    return renderCommandForm({ ...form, action: isOn ? "turn_off" : "turn_on", buttons });
  }

  function renderRetryForm(failedCommand: CommandRow): string {
    const buttons = renderFailure({
      message: describeFailure(device, failedCommand, property),
      isRetryable: failedCommand.error !== "out_of_range",
      temperatureC: failedCommand.params.temperatureC,
    });
    return renderCommandForm({ ...form, action: failedCommand.action, buttons });
  }

  return renderDeviceElement({
    device,
    isPending: pendingCommand !== undefined,
    content: renderRowContent(describeDevice(device, command)),
    control: renderControl(),
    failure: command?.result === "failed" ? renderRetryForm(command) : "",
  });
}

/** One section for each space. `command` is shown on its own device. */
export function renderDeviceSections(guest: Guest, devices: DeviceRow[], command: CommandRow | undefined): string {
  const renderDevices = (group: DeviceRow[]): string[] =>
    group.map((device) => renderDevice(guest, device, command?.deviceId === device.id ? command : undefined));
  const devicesBySpaceId = groupBy(devices, (device) => device.spaceId);

  return uniqBy(devices, (device) => device.spaceId)
    .map(({ spaceId, spaceName, spaceKind }) => {
      const [thermostats, switches] = partition(devicesBySpaceId[spaceId] ?? [], ({ type }) => type === "thermostat");
      return renderSection({
        heading: spaceKind === "room" ? "Your room" : spaceName,
        thermostats: renderDevices(thermostats),
        switches: renderDevices(switches),
      });
    })
    .join("");
}
