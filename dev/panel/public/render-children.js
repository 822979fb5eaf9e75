/* global document, Option */

const renderedKeys = new WeakMap();

/** Rebuilds the children only when `key` changes, so that polling keeps the focus, text selection and open rows. */
export function renderChildren(element, key, createChildren) {
  const serializedKey = JSON.stringify(key);
  if (renderedKeys.get(element) !== serializedKey) {
    renderedKeys.set(element, serializedKey);
    element.replaceChildren(...createChildren());
  }
}

/** Keeps the current selection if `options` still contains it. */
export function renderOptions(select, options) {
  renderChildren(select, options, () =>
    options.map(({ label, value }) => new Option(label, value, false, value === select.value)),
  );
}

export function cloneTemplate(templateId) {
  return document.getElementById(templateId).content.firstElementChild.cloneNode(true);
}
