import { Router } from "express";
import * as ionicons from "ionicons/icons";

const DATA_URLS_BY_ICON_NAME = {
  ac: ionicons.snowOutline,
  backspace: ionicons.backspaceOutline,
  checkmark: ionicons.checkmarkSharp,
  chevron: ionicons.chevronDown,
  emails: ionicons.mailOutline,
  key: ionicons.key,
  light: ionicons.bulbOutline,
  lock: ionicons.lockClosedOutline,
  sms: ionicons.chatbubbleOutline,
  socket: ionicons.powerOutline,
  thermostat: ionicons.thermometerOutline,
};

/** Serves each icon at /<name>.svg. */
export function createIconRouter(): Router {
  const router = Router();
  for (const [iconName, dataUrl] of Object.entries(DATA_URLS_BY_ICON_NAME)) {
    router.get(`/${iconName}.svg`, (_request, response) => {
      response.type("svg").send(createStandaloneSvg(dataUrl));
    });
  }
  return router;
}

/** Ionicons styles its outlines with CSS classes, which the page's stylesheet cannot reach inside an image. */
function createStandaloneSvg(dataUrl: string): string {
  return dataUrl
    .replace(/^.*?<svg /, "<svg stroke-width='32' ")
    .replaceAll(/class='[^']*ionicon-fill-none[^']*'/g, "fill='none' stroke='black'");
}
