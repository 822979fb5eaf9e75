/* global document */
import { cloneTemplate, renderChildren } from "./render-children.js";

const MAX_VISIBLE_MESSAGES = 200;
/** Excludes trailing punctuation. The capture group makes `split` return the URLs at the odd indexes. */
const URL_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)\]])/;

export function renderInbox({ inboxes }) {
  const channel = document.getElementById("inbox").elements.channel.value;
  const messages = inboxes[channel].slice(-MAX_VISIBLE_MESSAGES).reverse();
  for (const [inboxChannel, { length }] of Object.entries(inboxes)) {
    document.getElementById(`${inboxChannel}-count`).textContent = length || "";
  }
  document.getElementById("inbox-empty").hidden = messages.length > 0;
  renderChildren(document.getElementById("messages"), messages, () =>
    messages.map((message) => createMessageCard(channel, message)),
  );
}

function createMessageCard(channel, { to, subject, body }) {
  const card = cloneTemplate("message-template");
  card.querySelector(".icon").dataset.icon = channel;
  card.querySelector("strong").textContent = to;
  card.querySelector(".caption").textContent = subject;
  const parts = body.trim().split(URL_PATTERN);
  card
    .querySelector(".message-body")
    .append(...parts.map((part, index) => (index % 2 === 1 ? createLink(part) : part)));
  return card;
}

function createLink(url) {
  return Object.assign(document.createElement("a"), {
    href: url,
    textContent: url,
    target: "_blank",
    rel: "noreferrer",
  });
}
